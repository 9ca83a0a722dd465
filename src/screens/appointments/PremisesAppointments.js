import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import MoreButton from '../../components/MoreButton';
import QueryState from '../../components/QueryState';
import Section from '../../components/Section';
import { useAppointments } from '../../hooks/appointments';
import useFormat from '../../hooks/useFormat';
import ListedAppointment from './ListedAppointment';

const SHOWN_AT_ONCE = 5;

export default function PremisesAppointments({ premisesId }) {
  const { t } = useTranslation('appointments');
  const query = useAppointments({ premisesId, limit: SHOWN_AT_ONCE });
  const { dayOf, today } = useFormat();
  // The list comes latest first, but the visit that matters is the next one.
  const isPast = ({ startsAt }) => dayOf(startsAt) < today();
  const coming = query.items.filter((each) => !isPast(each)).reverse();
  const listed = [...coming, ...query.items.filter(isPast)];

  return (
    <Section title={t('atPremises.title')}>
      <QueryState
        query={query}
        quiet
        isEmpty={() => query.items.length === 0}
        empty={<AppText variant="secondary">{t('atPremises.none')}</AppText>}
      >
        {() => listed.map((each) => <ListedAppointment key={each.id} appointment={each} />)}
      </QueryState>
      <MoreButton query={query} label={t('atPremises.earlier')} variant="quiet" />
    </Section>
  );
}
