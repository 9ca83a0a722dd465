import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isOfficial } from '../../../rules/accounts/roles.js';
import { enrolmentMoves } from '../../../rules/enrolments/moves.js';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ChangeButton from '../../forms/enrolments/ChangeButton';
import { useUser } from '../../stores/session';

const ACT_TO = { declined: 'decline', cancelled: 'cancel', withdrawn: 'withdraw' };

function actsOn({ status, enrolledOn, closedOn }, user) {
  const toEnrol = status === 'applied' ? 'accept' : 'resume';
  const moves = closedOn ? [] : enrolmentMoves(user, status).map((to) => ACT_TO[to] ?? toEnrol);
  return [...(isOfficial(user) && enrolledOn ? ['edit'] : []), ...moves];
}

/** What this user can do about an enrolment. */
export default function EnrolmentActions({ enrolment }) {
  const { t } = useTranslation('enrolments');
  const navigation = useNavigation();
  const user = useUser();
  const { premisesId, programme, officerId, status, nextAppointment } = enrolment;
  const visit = { id: 'new', premisesId, programme, ...(officerId && { officerId }) };
  const plan = () => navigation.navigate('Appointment', visit);
  const needsVisit = user.role === 'officer' && status === 'enrolled' && !nextAppointment;
  const toReport = () => navigation.navigate('ClosingReport', { id: enrolment.id });
  const buttons = [
    status === 'completed' && (
      <Button
        key="report"
        variant="secondary"
        icon="file-text"
        label={t('common:routes.ClosingReport')}
        onPress={toReport}
      />
    ),
    needsVisit && <Button key="plan" icon="calendar" label={t('planVisit')} onPress={plan} />,
    ...actsOn(enrolment, user).map((act) => <ChangeButton key={act} {...{ act, enrolment }} />),
  ].filter(Boolean);
  return buttons.length > 0 && <ButtonRow>{buttons}</ButtonRow>;
}
