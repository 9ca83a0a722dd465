import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import Busy from '../../../components/Busy';
import Dialog from '../../../components/Dialog';
import Notice from '../../../components/Notice';
import { usePhoto } from '../../../hooks/photos';
import { layout } from '../../../theme';

function Picture({ id, name, thumbnail }) {
  const { t } = useTranslation('photos');
  const { uri, status } = usePhoto(id, 'full');
  return (
    <>
      <Image
        source={{ uri: uri ?? thumbnail }}
        accessibilityLabel={name}
        resizeMode="contain"
        style={styles.picture}
      />
      {status === 'loading' && <Busy />}
      {status === 'unavailable' && <Notice tone="attention">{t('smallCopy')}</Notice>}
    </>
  );
}

/** The photo at full size. Its thumbnail stands in until then, and where there is no signal. */
export default function PhotoViewer({ onClose, ...photo }) {
  return (
    <Dialog visible scroll={false} title={photo.name} onClose={onClose} style={styles.dialog}>
      <Picture {...photo} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: layout.maxWidth },
  picture: { flex: 1 },
});
