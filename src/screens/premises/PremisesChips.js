import { useTranslation } from 'react-i18next';
import { awaitsDecision } from '../../../rules/designation/decisions.js';
import { dueReasons } from '../../../rules/premises/views.js';
import Chip from '../../components/Chip';
import { CONSULTING_TONES } from '../../forms/components/consulting/ConsultingStatusChip';
import Row from '../../components/Row';
import wholeDates from '../../components/wholeDates';
import DesignationChip from '../../forms/components/designation/DesignationChip';
import { useOutbox } from '../../hooks/outbox';
import { useDueLines } from '../../hooks/premises';
import useFormat from '../../hooks/useFormat';
import { dueReasonText } from '../../utils/i18n/visits';

// An expired designation is left out, since the designation's own chip says so.
const DUE_LOOKS = {
  correctionsOverdue: { tone: 'fail', icon: 'alert-circle' },
  failed: { tone: 'fail', icon: 'x-circle' },
  designationEnding: { tone: 'attention', icon: 'clock' },
  noRecentFollowUp: { tone: 'attention', icon: 'clipboard' },
};

/** A premises' standing for an officer: designation, consulting, and why it needs attention. */
export default function PremisesChips({ premises }) {
  const { t } = useTranslation('premises');
  const format = useFormat();
  const { id, consultingStatus, correctionsToVerify } = premises;
  const reasons = dueReasons(premises, useDueLines()).filter((reason) => DUE_LOOKS[reason]);
  const unsent = useOutbox({ kind: 'assessment', premisesId: id });

  if (premises.closedOn) {
    const label = t('closing.closedOn', { day: format.day(premises.closedOn) });
    return (
      <Row gap="xs">
        <Chip label={wholeDates(label)} icon="x-circle" />
      </Row>
    );
  }
  return (
    <Row gap="xs">
      <DesignationChip premises={premises} />
      {unsent.some(({ state }) => state === 'queued') && (
        <Chip label={t('waiting')} tone="action" icon="upload-cloud" />
      )}
      {awaitsDecision(premises) && (
        <Chip outlined label={t('undecided')} tone="attention" icon="help-circle" />
      )}
      {consultingStatus !== 'notStarted' && (
        <Chip
          outlined
          label={t(`consultingChip.${consultingStatus}`)}
          tone={CONSULTING_TONES[consultingStatus]}
        />
      )}
      {reasons.map((reason) => (
        <Chip
          key={reason}
          outlined
          label={wholeDates(dueReasonText(reason, premises, { t, format }))}
          {...DUE_LOOKS[reason]}
        />
      ))}
      {correctionsToVerify > 0 && (
        <Chip
          outlined
          label={t('toVerify', { count: correctionsToVerify })}
          tone="action"
          icon="check-square"
        />
      )}
    </Row>
  );
}
