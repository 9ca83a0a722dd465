import { FOLLOW_UP_MONTHS } from '../../../rules/premises/views.js';

/** One of a premises' `dueReasons`, in words. */
export const dueReasonText = (reason, { validUntil }, { t, format }) =>
  t(`premises:due.${reason}`, {
    months: FOLLOW_UP_MONTHS,
    day: validUntil && format.day(validUntil),
  });

/** What puts a premises where it is among the others that are due. */
export const riskText = ({ officerTotal: total, officerSubmittedAt: at }, { t, format }) =>
  at ? t('visits:risk.scored', { total, day: format.date(at) }) : t('visits:risk.unscored');

const PLAN_LOOKS = {
  planned: { tone: 'info', icon: 'eye-off' },
  missed: { tone: 'attention', icon: 'clock' },
  waiting: { tone: 'action', icon: 'upload-cloud' },
  done: { tone: 'action', icon: 'check-circle' },
};

/** A planned visit's chip. One that `isWaiting` was made here, and its report is not yet sent. */
export function planChip({ status, date }, isWaiting, { t, format }) {
  const unmade = date < format.today() ? 'missed' : 'planned';
  const onDevice = isWaiting ? 'waiting' : unmade;
  const state = status === 'done' ? status : onDevice;
  return {
    ...PLAN_LOOKS[state],
    label: t(`visits:status.${state}`, { day: format.dayOfYear(date) }),
  };
}

/** What an appointment or a planned visit is for. */
export const purposeOf = ({ programme, type }, t) =>
  t(programme ? `common:programme.${programme}` : `common:assessmentType.${type}`);
