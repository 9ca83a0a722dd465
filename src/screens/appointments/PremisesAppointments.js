import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import MoreButton from '../../components/MoreButton';
import QueryState from '../../components/QueryState';
import Section from '../../components/Section';
import { useAppointments } from '../../hooks/appointments';
import ListedAppointment from './ListedAppointment';

const SHOWN_AT_ONCE = 5;

function Run({ query, moreLabel }) {
  return (
    <>
      {query.items.map((each) => (
        <ListedAppointment key={each.id} appointment={each} />
      ))}
      <MoreButton query={query} label={moreLabel} variant="quiet" />
    </>
  );
}

/** The coming visits, nearest first, and then the others, latest first. */
export default function PremisesAppointments({ premisesId }) {
  const { t } = useTranslation('appointments');
  const coming = useAppointments({ premisesId, upcoming: true, limit: SHOWN_AT_ONCE });
  const past = useAppointments({ premisesId, past: true, limit: SHOWN_AT_ONCE });

  return (
    <Section title={t('atPremises.title')}>
      <QueryState query={coming} quiet>
        {() => (
          <>
            <Run query={coming} moreLabel={t('atPremises.later')} />
            <QueryState
              query={past}
              quiet
              isEmpty={() => coming.items.length + past.items.length === 0}
              empty={<AppText variant="secondary">{t('atPremises.none')}</AppText>}
            >
              {() => <Run query={past} moreLabel={t('atPremises.earlier')} />}
            </QueryState>
          </>
        )}
      </QueryState>
    </Section>
  );
}
