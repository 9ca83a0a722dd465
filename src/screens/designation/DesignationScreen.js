import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Busy from '../../components/Busy';
import Card from '../../components/Card';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import Section from '../../components/Section';
import wholeDates from '../../components/wholeDates';
import { DESIGNATION_TONES } from '../../forms/components/designation/DesignationChip';
import DesignationForm from '../../forms/designation/DesignationForm';
import useFormat from '../../hooks/useFormat';
import { usePremises } from '../../hooks/premises';
import { useUser } from '../../stores/session';
import { termText } from '../../utils/i18n/designation';
import { errorText } from '../../utils/i18n/errorText';
import DesignationPrompt from './DesignationPrompt';
import DesignationSummary from './DesignationSummary';

function Act({ entry }) {
  const { t } = useTranslation('designation');
  const format = useFormat();
  const term = termText(entry, t, format);
  const designation = t(`common:designation.${entry.designation}`);
  return (
    <Card tone={DESIGNATION_TONES[entry.designation]}>
      <AppText bold level={3}>
        {t(`act.${entry.act}`, { designation })}
      </AppText>
      {Boolean(term) && <AppText>{wholeDates(term)}</AppText>}
      {Boolean(entry.reason) && <AppText selectable>{entry.reason}</AppText>}
      <AppText variant="secondary">
        {wholeDates(`${entry.officerName} · ${format.dateTime(entry.decidedAt)}`)}
      </AppText>
    </Card>
  );
}

// The offline copy of a premises has no history.
function History({ entries, error }) {
  const { t } = useTranslation('designation');
  if (!entries) return error ? <AppText variant="secondary">{errorText(error)}</AppText> : <Busy />;
  if (entries.length === 0) {
    return <AppText variant="secondary">{t('noHistory')}</AppText>;
  }
  return entries.map((entry) => <Act key={entry.number} entry={entry} />);
}

export default function DesignationScreen({ route }) {
  const { t } = useTranslation('designation');
  const query = usePremises(route.params.id);
  const { role } = useUser();
  const [decisionsSaved, setDecisionsSaved] = useState(0);

  return (
    <Page title={t('common:routes.Designation')} narrow onRefresh={query.refetch}>
      <QueryState query={query}>
        {(premises) => (
          <>
            <DesignationSummary premises={premises} title={premises.name} plain />
            <DesignationPrompt premisesId={premises.id} plain />
            {role === 'officer' && (
              <Section title={t('decision.title')}>
                <DesignationForm
                  key={decisionsSaved}
                  premises={premises}
                  onSaved={() => setDecisionsSaved(decisionsSaved + 1)}
                />
              </Section>
            )}
            <Section title={t('history')}>
              <History entries={premises.designationHistory} error={query.error} />
            </Section>
          </>
        )}
      </QueryState>
    </Page>
  );
}
