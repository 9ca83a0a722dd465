import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import wholeDates from '../../components/wholeDates';
import { useOpenDrafts, useOutbox } from '../../hooks/outbox';
import useFormat from '../../hooks/useFormat';
import { sessionTitle } from '../../utils/i18n/consulting';

const MARKS = {
  draft: { name: 'draft', tone: 'action', icon: 'edit-3', route: 'ConsultingEdit' },
  queued: { name: 'waiting', tone: 'attention', icon: 'clock', route: 'ConsultingRecord' },
  refused: { name: 'refused', tone: 'fail', route: 'ConsultingRecord' },
};

/** The officer's own drafts and waiting records, of one premises or of all. */
export default function UnsentConsulting({ premisesId }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  const navigation = useNavigation();
  const filter = { kind: 'consulting', premisesId };
  const entries = [...useOpenDrafts(filter), ...useOutbox(filter)];

  return entries.map(({ id, state, content }) => {
    const { name, tone, icon, route } = MARKS[state] ?? MARKS.refused;
    const details = [
      !premisesId && sessionTitle(content, t),
      content.date && format.day(content.date),
    ];
    return (
      <Card key={`${state} ${id}`} tone={tone} onPress={() => navigation.navigate(route, { id })}>
        <AppText variant="cardTitle">
          {premisesId ? sessionTitle(content, t) : content.premisesName}
        </AppText>
        <AppText variant="secondary">{wholeDates(details.filter(Boolean).join(' · '))}</AppText>
        <Chip label={t(`marks.${name}`)} tone={tone} icon={icon} />
      </Card>
    );
  });
}
