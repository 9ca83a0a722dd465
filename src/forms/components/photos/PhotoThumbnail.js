import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { usePhoto } from '../../../hooks/photos';
import { colors, radius, spacing } from '../../../theme';
import PhotoViewer from './PhotoViewer';

const SIDE = 92;
// Two fit in a card on the narrowest phone.
const LARGE_SIDE = 124;
const ICONS = { loading: 'image', onItsWay: 'clock', missing: 'slash', unavailable: 'cloud-off' };
const SILENT_STATUSES = ['stored', 'loading'];

/** A press opens it at full size, or calls `onChoose` instead. */
export default function PhotoThumbnail({ id, name, large, onChoose, onRemove }) {
  const { t } = useTranslation('photos');
  const { uri, status } = usePhoto(id, 'thumbnail');
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={[styles.tile, large && styles.largeTile]}>
      <Touchable
        aria-label={name}
        disabled={!uri && !onChoose}
        onPress={onChoose ?? (() => setOpen(true))}
        style={styles.frame}
      >
        {uri ? (
          <Image source={{ uri }} aria-hidden style={styles.picture} />
        ) : (
          <Icon name={ICONS[status] ?? ICONS.loading} size={28} color={colors.muted} />
        )}
      </Touchable>
      {!SILENT_STATUSES.includes(status) && (
        <AppText variant="caption" align="center" tone={status === 'refused' ? 'fail' : 'neutral'}>
          {t(`status.${status}`)}
        </AppText>
      )}
      {onRemove && (
        <Button
          compact
          variant="quiet"
          label={t('common:actions.remove')}
          accessibilityLabel={`${t('common:actions.remove')}: ${name}`}
          onPress={() => onRemove(id)}
        />
      )}
      {isOpen && <PhotoViewer id={id} name={name} thumbnail={uri} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: SIDE, gap: spacing.xs },
  largeTile: { width: LARGE_SIDE },
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.desk,
  },
  picture: { width: '100%', height: '100%' },
});
