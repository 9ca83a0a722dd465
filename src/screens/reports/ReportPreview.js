import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Fact from '../../components/Fact';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import { Detail } from '../../components/WithDetail';
import VerdictSummary from '../../forms/components/reports/VerdictSummary';
import { useReport } from '../../hooks/reports';
import useFormat from '../../hooks/useFormat';
import { premisesNameOf } from '../../utils/i18n/reports/premisesName';

function Verdict({ id }) {
  return (
    <QueryState quiet query={useReport(id)}>
      {(report) => <VerdictSummary result={report} items={report.items} />}
    </QueryState>
  );
}

/** Beside the list: a report's scores, and its verdict with the reasons. */
export default function ReportPreview({ report, onOpen, onClose }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const scores = {
    'common:area.general': report.generalScore,
    'common:area.common': report.bonusScore,
    'scores.total': report.total,
  };
  const open = <Button label={t('visits:openReport')} onPress={() => onOpen(report)} />;
  return (
    <>
      <Detail title={premisesNameOf(report, t)} action={open} onClose={onClose}>
        <AppText variant="secondary">
          {`${t(`common:assessmentType.${report.type}`)} · ${format.dateTime(report.submittedAt)}`}
        </AppText>
        <Row gap="xl">
          {Object.entries(scores).map(([label, score]) => (
            <Fact key={label} label={t(label)} value={String(score)} />
          ))}
        </Row>
      </Detail>
      {!report.voided && <Verdict id={report.id} />}
    </>
  );
}
