import { useTranslation } from 'react-i18next';
import { STALLED_AFTER_DAYS } from '../../../../rules/limits.js';
import Chip from '../../../components/Chip';

const LOOKS = {
  applied: { tone: 'attention', icon: 'clock' },
  enrolled: { tone: 'info', icon: 'user-check' },
  inProgress: { tone: 'info', icon: 'activity' },
  completed: { tone: 'good' },
  declined: { tone: 'neutral', icon: 'x-circle' },
  cancelled: { tone: 'neutral', icon: 'x-circle' },
  withdrawn: { tone: 'neutral', icon: 'log-out' },
};

// It is in progress, as the consulting status has it, only from its first visit.
const stageOf = ({ status, visitCount }) =>
  status === 'enrolled' && visitCount > 0 ? 'inProgress' : status;

export const enrolmentTone = (enrolment) => LOOKS[stageOf(enrolment)].tone;

export default function EnrolmentChip({ enrolment }) {
  const { t } = useTranslation('enrolments');
  const stage = stageOf(enrolment);
  return <Chip label={t(`status.${stage}`)} {...LOOKS[stage]} />;
}

export function StalledChip() {
  const { t } = useTranslation('enrolments');
  return <Chip tone="attention" label={t('stalled', { days: STALLED_AFTER_DAYS })} />;
}
