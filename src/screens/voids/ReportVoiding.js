import { mayAskToVoid, mayCopyReport, mayVoidReport } from '../../../rules/voids/rights.js';
import Row from '../../components/Row';
import { useUser } from '../../stores/session';
import CopyButton from './CopyButton';
import VoidButton from './VoidButton';
import VoidedNotice from './VoidedNotice';
import { AskToVoidButton, VoidRequestNotice } from './VoidRequest';

/** Above a report that is voided, or whose author has asked for that. */
export function ReportVoidNotice({ report }) {
  const user = useUser();
  if (report.voidRequest) return <VoidRequestNotice report={report} />;
  if (!report.voided) return null;
  return (
    <VoidedNotice subject="reports" record={report} mayUndo={mayVoidReport(user)}>
      {mayCopyReport(user, report) && <CopyButton report={report} />}
    </VoidedNotice>
  );
}

/** For any other report: a lead voids it, and its author asks a lead to. */
export function ReportVoidAction({ report }) {
  const user = useUser();
  if (report.provisional || report.voided || report.voidRequest) return null;
  if (mayVoidReport(user)) {
    return (
      <Row>
        <VoidButton subject="reports" record={report} />
      </Row>
    );
  }
  return (
    mayAskToVoid(user, report) && (
      <Row>
        <AskToVoidButton report={report} />
      </Row>
    )
  );
}
