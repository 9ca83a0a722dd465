import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOfficial } from '../../../rules/accounts/roles.js';
import { lapseBefore } from '../../../rules/designation/acts.js';
import AppText from '../../components/AppText';
import Busy from '../../components/Busy';
import Card from '../../components/Card';
import MoreButton from '../../components/MoreButton';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import Section from '../../components/Section';
import wholeDates from '../../components/wholeDates';
import { DESIGNATION_TONES } from '../../forms/components/designation/DesignationChip';
import DesignationForm from '../../forms/designation/DesignationForm';
import { useOlderDecisions } from '../../hooks/designation';
import useFormat from '../../hooks/useFormat';
import { usePremises } from '../../hooks/premises';
import { useUser } from '../../stores/session';
import { actText, numberText, termText } from '../../utils/i18n/designation';
import { errorText } from '../../utils/i18n/errorText';
import DesignationPrompt from './DesignationPrompt';
import DesignationSummary from './DesignationSummary';
import RequestNotice from './RequestNotice';

function Act({ entry, previous }) {
  const { t } = useTranslation('designation');
  const format = useFormat();
  const term = termText(entry, t, format);
  const lapse = lapseBefore(entry, previous);
  return (
    <Card tone={DESIGNATION_TONES[entry.designation]}>
      <AppText bold level={3}>
        {actText(entry, t)}
      </AppText>
      {Boolean(term) && <AppText>{wholeDates(term)}</AppText>}
      {lapse && (
        <AppText tone="attention">
          {wholeDates(t('lapse', { from: format.day(lapse.from), until: format.day(lapse.until) }))}
        </AppText>
      )}
      {Boolean(entry.designationNo) && <AppText selectable>{numberText(entry, t)}</AppText>}
      {Boolean(entry.reason) && <AppText selectable>{entry.reason}</AppText>}
      <AppText variant="secondary">
        {wholeDates(`${entry.officerName} · ${format.dateTime(entry.decidedAt)}`)}
      </AppText>
    </Card>
  );
}

// The offline copy of a premises has no history.
function History({ premises, error }) {
  const { t } = useTranslation('designation');
  const older = useOlderDecisions(premises);
  const entries = premises.designationHistory?.concat(older.items);
  if (!entries) return error ? <AppText variant="secondary">{errorText(error)}</AppText> : <Busy />;
  if (entries.length === 0) {
    return <AppText variant="secondary">{t('noHistory')}</AppText>;
  }
  return (
    <>
      {entries.map((entry, index) => (
        <Act key={entry.number} entry={entry} previous={entries[index + 1]} />
      ))}
      <MoreButton query={older} />
    </>
  );
}

export default function DesignationScreen({ route }) {
  const { t } = useTranslation('designation');
  const query = usePremises(route.params.id);
  const user = useUser();
  const [decisionsSaved, setDecisionsSaved] = useState(0);

  return (
    <Page title={t('common:routes.Designation')} narrow onRefresh={query.refetch}>
      <QueryState query={query}>
        {(premises) => (
          <>
            <DesignationSummary premises={premises} title={premises.name} plain />
            <DesignationPrompt premisesId={premises.id} plain />
            <RequestNotice premises={premises} plain />
            {isOfficial(user) && (
              <Section title={t('decision.title')}>
                <DesignationForm
                  key={decisionsSaved}
                  premises={premises}
                  onSaved={() => setDecisionsSaved(decisionsSaved + 1)}
                />
              </Section>
            )}
            <Section title={t('history')}>
              <History premises={premises} error={query.error} />
            </Section>
          </>
        )}
      </QueryState>
    </Page>
  );
}
