import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import wholeDates from '../../components/wholeDates';
import useFormat from '../../hooks/useFormat';

/** When a waiting request was sent, and the visit that it has led to. */
export default function RequestDates({ premises: { nextAppointment, designationRequest } }) {
  const { t } = useTranslation('designation');
  const format = useFormat();
  const visit = nextAppointment?.programme === 'designation' && nextAppointment;
  const lines = [
    t('request.sentOn', { day: format.date(designationRequest.createdAt) }),
    visit && t('request.visit', { when: format.dateTime(visit.startsAt) }),
  ];
  return <AppText>{wholeDates(lines.filter(Boolean).join(' '))}</AppText>;
}
