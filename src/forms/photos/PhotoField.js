import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { PICKED_MEGABYTE_LIMIT, PICKED_MEGAPIXEL_LIMIT } from '../../../rules/limits.js';
import AppText from '../../components/AppText';
import Busy from '../../components/Busy';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import { usePhotoActions } from '../../hooks/photos';
import { HAS_TOUCH } from '../../platform/pointer';
import { confirm } from '../../stores/confirm';
import PhotoStrip from '../components/photos/PhotoStrip';

const LIMITS = { megabytes: PICKED_MEGABYTE_LIMIT, megapixels: PICKED_MEGAPIXEL_LIMIT };

/**
 * `label` names what the photos are of, for screen readers. Where it is not unique, so does
 * `subject`. A `compact` field is one line while it is empty, with `aside` at that line's end.
 */
export default function PhotoField({
  premisesId,
  photoIds = [],
  onChange,
  limit,
  label,
  subject = label,
  unattached,
  compact,
  aside,
}) {
  const { t } = useTranslation('photos');
  const photos = usePhotoActions({ premisesId, photoIds, onChange, limit, unattached, subject });

  async function askToRemove(id) {
    const question = { title: t('removeQuestion'), confirmLabel: t('common:actions.remove') };
    if (await confirm({ ...question, danger: true })) photos.remove(id);
  }

  const addButton = (action, icon) => (
    <Button
      compact
      variant="secondary"
      icon={icon}
      iconOnly={compact && HAS_TOUCH}
      label={t(action)}
      accessibilityLabel={`${t(action)}: ${label}`}
      disabled={photos.busy}
      onPress={photos[action]}
    />
  );

  return (
    <Column gap="sm">
      {(!compact || photos.room === 0) && (
        <AppText variant="secondary">{t('room', { used: photoIds.length, limit })}</AppText>
      )}
      <PhotoStrip photoIds={photoIds} label={label} onRemove={photos.busy ? null : askToRemove} />
      {(photos.room > 0 || aside) && (
        <Row>
          {/* In a computer's browser both buttons would open the same file dialog. */}
          {photos.room > 0 && HAS_TOUCH && addButton('take', 'camera')}
          {photos.room > 0 && addButton('choose', 'image')}
          {aside}
        </Row>
      )}
      {photos.busy && <Busy label={t('preparing')} />}
      {photos.problem && (
        <Notice
          tone="fail"
          actions={
            photos.problem === 'cameraRefused' && (
              <Button
                compact
                variant="secondary"
                label={t('openSettings')}
                onPress={Linking.openSettings}
              />
            )
          }
        >
          {t(`problems.${photos.problem}`, { ...LIMITS, limit })}
        </Notice>
      )}
    </Column>
  );
}
