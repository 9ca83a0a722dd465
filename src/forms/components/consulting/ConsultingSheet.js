import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import DocumentSheet from '../../../components/DocumentSheet';
import useWideScreen from '../../../hooks/useWideScreen';
import PhotoStrip from '../photos/PhotoStrip';

/** The consulting form's read-only twin, from what `describeSession` gives. */
export default function ConsultingSheet({ title, words, photoIds, controls }) {
  const { t } = useTranslation('consulting');
  const Part = useWideScreen() ? Column : Card;
  return (
    <DocumentSheet title={title} fields={words.fields} controls={controls}>
      {words.passages.map(({ label, value }) => (
        <Part key={label}>
          <AppText variant="cardTitle" tone="action" level={3}>
            {label}
          </AppText>
          <AppText selectable>{value}</AppText>
        </Part>
      ))}
      <PhotoStrip photoIds={photoIds} label={t('common:routes.ConsultingRecord')} />
    </DocumentSheet>
  );
}
