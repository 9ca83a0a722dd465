import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import DocumentSheet from '../../../components/DocumentSheet';
import PhotoStrip from '../photos/PhotoStrip';
import PairsPart from './PairsPart';
import SheetPart from './SheetPart';
import ThingList from './ThingList';

/** The consulting form's read-only twin, from what `describeSession` gives. */
export default function ConsultingSheet({ title, words, controls, underThings }) {
  const { t } = useTranslation('consulting');
  return (
    <DocumentSheet title={title} fields={words.fields} controls={controls}>
      {words.passages.map(({ label, value }) => (
        <SheetPart key={label} title={label}>
          <AppText selectable>{value}</AppText>
        </SheetPart>
      ))}
      {words.things.length > 0 && (
        <SheetPart title={words.thingsTitle}>
          <ThingList things={words.things} />
          {underThings}
        </SheetPart>
      )}
      <PairsPart pairs={words.pairs} />
      {words.photoIds.length > 0 && (
        <SheetPart title={t('fields.photos')}>
          <PhotoStrip photoIds={words.photoIds} label={t('common:routes.ConsultingRecord')} />
        </SheetPart>
      )}
    </DocumentSheet>
  );
}
