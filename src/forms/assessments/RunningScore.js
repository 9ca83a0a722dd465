import { useTranslation } from 'react-i18next';
import { PASS_MARK, TOTAL_CAP } from '../../../rules/assessments/scoring.js';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import Column from '../../components/Column';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import { useProgress } from './WizardContext';

const figures = ({ total, bestTotal, basicFailures }) => ({ total, bestTotal, basicFailures });

function warningOf({ bestTotal, basicFailures }, t) {
  if (basicFailures > 0) return t('running.blocked', { count: basicFailures });
  return bestTotal < PASS_MARK ? t('running.outOfReach', { passMark: PASS_MARK }) : null;
}

/** The score so far and the best still reachable, in one line for the action bar. */
export function ScoreLine() {
  const { t } = useTranslation('assessments');
  const score = useProgress(figures);
  return (
    <AppText variant="secondary">
      <AppText variant="secondary" bold tone="action">
        {t('running.score', score)}
      </AppText>
      {' · '}
      {score.bestTotal > score.total
        ? t('running.best', score)
        : t('running.passMark', { passMark: PASS_MARK })}
      {score.basicFailures > 0 && (
        <AppText variant="secondary" bold tone="fail">
          {` · ${t('running.blocked', { count: score.basicFailures })}`}
        </AppText>
      )}
    </AppText>
  );
}

export default function RunningScore() {
  const { t } = useTranslation('assessments');
  const score = useProgress(figures);
  const warning = warningOf(score, t);
  return (
    <Column gap="sm">
      <Row justify="space-between" align="baseline">
        <AppText bold>{t('running.title')}</AppText>
        <AppText variant="figure" tone="action">
          {score.total}
        </AppText>
      </Row>
      <ProgressBar value={score.total} max={TOTAL_CAP} label={t('running.title')} />
      <AppText variant="secondary">
        {`${t('running.best', score)} · ${t('running.passMark', { passMark: PASS_MARK })}`}
      </AppText>
      {warning && <Chip label={warning} tone="fail" />}
    </Column>
  );
}
