import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import QueryState from '../../components/QueryState';
import Section from '../../components/Section';
import { useAppointments } from '../../hooks/useAppointments';
import ListedAppointment from './ListedAppointment';

const SHOWN_AT_ONCE = 5;

export default function PremisesAppointments({ premisesId }) {
  const { t } = useTranslation('schedule');
  const query = useAppointments({ premisesId, limit: SHOWN_AT_ONCE });

  return (
    <Section title={t('atPremises.title')}>
      <QueryState
        query={query}
        quiet
        isEmpty={() => query.items.length === 0}
        empty={<AppText variant="secondary">{t('atPremises.none')}</AppText>}
      >
        {() => query.items.map((each) => <ListedAppointment key={each.id} appointment={each} />)}
      </QueryState>
      {query.hasNextPage && (
        <Button
          label={t('atPremises.earlier')}
          variant="quiet"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
