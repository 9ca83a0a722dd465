import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import PhotoThumbnail from './PhotoThumbnail';

/** Two photos of one place, side by side. `number` tells it from the screen's other pairs. */
export default function PhotoPair({ pair, number }) {
  const { t } = useTranslation('photos');
  return (
    <Row wrap={false} align="flex-start">
      {['before', 'after'].map((side) => (
        <Column key={side} gap="xs">
          <AppText variant="label">{t(`pair.${side}`)}</AppText>
          <PhotoThumbnail
            large
            id={pair[`${side}Id`]}
            name={t('pair.name', { side: t(`pair.${side}`), number })}
          />
        </Column>
      ))}
    </Row>
  );
}
