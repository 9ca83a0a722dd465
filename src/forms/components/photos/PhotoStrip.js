import { useTranslation } from 'react-i18next';
import Row from '../../../components/Row';
import PhotoThumbnail from './PhotoThumbnail';

/** Thumbnails that open full size. `label` names what they are of, for screen readers. */
export default function PhotoStrip({ photoIds, label, onRemove }) {
  const { t } = useTranslation('photos');
  if (!photoIds?.length) return null;
  return (
    <Row align="flex-start">
      {photoIds.map((id, index) => (
        <PhotoThumbnail
          key={id}
          id={id}
          name={t('name', { number: index + 1, label })}
          onRemove={onRemove}
        />
      ))}
    </Row>
  );
}
