import { useTranslation } from 'react-i18next';
import Row from '../../../components/Row';
import PhotoPair from '../photos/PhotoPair';
import SheetPart from './SheetPart';

export default function PairsPart({ pairs }) {
  const { t } = useTranslation('photos');
  if (pairs.length === 0) return null;
  return (
    <SheetPart title={t('pair.title')}>
      <Row gap="xl" align="flex-start">
        {pairs.map((pair, index) => (
          <PhotoPair key={pair.beforeId + pair.afterId} pair={pair} number={index + 1} />
        ))}
      </Row>
    </SheetPart>
  );
}
