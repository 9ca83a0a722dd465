import { useTranslation } from 'react-i18next';
import { isReadyToAssess } from '../../../rules/toDo/list.js';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import VerdictChip from '../../forms/components/reports/VerdictChip';
import AssessButton from './AssessButton';

/** The total that the ticks would give, and the way to make it real. */
export default function OutlookBar({ list }) {
  const { t } = useTranslation('toDo');
  const { report, outlook } = list;
  const gains = outlook.total > report.total;
  const isBetter = gains || outlook.verdict !== report.verdict;
  const ifBetter = gains ? 'outlook.wouldBe' : 'outlook.sameTotal';
  const totals = { now: report.total, then: outlook.total };
  const status = (
    <Row role="status" aria-live="polite">
      <AppText bold>{t(isBetter ? ifBetter : 'outlook.now', totals)}</AppText>
      {isBetter ? (
        <AppText variant="secondary">{t(`outlook.${outlook.verdict}`)}</AppText>
      ) : (
        <VerdictChip verdict={report.verdict} />
      )}
    </Row>
  );
  return (
    <ActionBar status={status}>
      <AssessButton again variant={isReadyToAssess(list) ? 'primary' : 'secondary'} />
    </ActionBar>
  );
}
