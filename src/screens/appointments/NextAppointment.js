import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import QueryState from '../../components/QueryState';
import Section from '../../components/Section';
import { useAppointments } from '../../hooks/appointments';
import ListedAppointment from './ListedAppointment';

export default function NextAppointment({ premisesId }) {
  const { t } = useTranslation('appointments');
  const query = useAppointments({ premisesId, upcoming: true, limit: 1 });

  return (
    <Section title={t('next.title')}>
      <QueryState
        query={query}
        quiet
        isEmpty={() => query.items.length === 0}
        empty={<AppText variant="secondary">{t('next.none')}</AppText>}
      >
        {() => <ListedAppointment appointment={query.items[0]} />}
      </QueryState>
    </Section>
  );
}
