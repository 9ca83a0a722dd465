import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Section from '../../components/Section';

const LOOKS = {
  created: { tone: 'good', icon: 'plus' },
  updated: { tone: 'action', icon: 'edit-2' },
  unchanged: { icon: 'minus' },
  closed: { tone: 'attention', icon: 'x-circle' },
  skipped: { icon: 'skip-forward' },
  problemRows: { tone: 'fail', icon: 'alert-circle' },
};

/** How many premises and rows of a preview or, once `stored`, of an import went which way. */
export default function ImportCounts({ result, stored }) {
  const { t } = useTranslation('imports');
  const tense = stored ? 'done' : 'planned';
  return (
    <Card tone={stored ? 'good' : 'action'} role="status">
      <Section title={t(`${tense}.title`)}>
        <Row>
          {Object.entries(LOOKS).map(([outcome, { tone, icon }]) => (
            <Chip
              key={outcome}
              icon={icon}
              outlined={result[outcome] === 0}
              tone={result[outcome] > 0 ? tone : undefined}
              label={t(`${tense}.${outcome}`, { total: result[outcome] })}
            />
          ))}
        </Row>
        {Object.entries(result.skippedBecause).map(([reason, count]) => (
          <AppText key={reason} variant="secondary">
            {t(`skipped.${reason}`, { count })}
          </AppText>
        ))}
      </Section>
    </Card>
  );
}
