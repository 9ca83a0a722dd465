import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Section from '../../components/Section';
import ThingList from '../../forms/components/consulting/ThingList';
import { useProgrammes } from '../../hooks/consulting';

/** What the latest visits left to do at a premises, and which of it the operator has ticked. */
export default function PremisesThings({ premisesId }) {
  const { t } = useTranslation('consulting');
  const things = useProgrammes(premisesId).data?.flatMap(({ thingsToDo }) => thingsToDo ?? []);
  if (!things?.length) return null;
  return (
    <Section title={t('things.title')}>
      <Card>
        <ThingList things={things} />
      </Card>
    </Section>
  );
}
