import { Image, StyleSheet } from 'react-native';
import Busy from '../../components/Busy';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import { usePhoto } from '../../hooks/usePhotos';
import { layout } from '../../theme';
import useTranslation from '../../utils/useTranslation';

/** The photo at full size. Its thumbnail stands in until then, and where there is no signal. */
export default function PhotoViewer({ id, name, thumbnail, onClose }) {
  const { t } = useTranslation('photos');
  const { uri, status } = usePhoto(id, 'full');
  return (
    <Dialog visible scroll={false} title={name} onClose={onClose} style={styles.dialog}>
      <Image
        source={{ uri: uri ?? thumbnail }}
        accessibilityLabel={name}
        resizeMode="contain"
        style={styles.picture}
      />
      {status === 'loading' && <Busy />}
      {status === 'unavailable' && <Notice tone="attention">{t('smallCopy')}</Notice>}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: layout.maxWidth },
  picture: { flex: 1 },
});
