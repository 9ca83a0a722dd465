import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Row from '../../components/Row';
import AppointmentCard from '../../forms/components/appointments/AppointmentCard';
import { useUser } from '../../stores/session';
import AppointmentActions from './AppointmentActions';

/** An operator answers on the card itself; to an officer it is one link. */
export default function ListedAppointment(props) {
  const navigation = useNavigation();
  const { role } = useUser();
  const { t } = useTranslation('appointments');
  const { appointment } = props;
  const open = () => navigation.navigate('Appointment', { id: appointment.id });

  if (role === 'officer') return <AppointmentCard {...props} onPress={open} />;
  return (
    <AppointmentCard {...props}>
      {/* The key keeps a typed note from following a recycled list row. */}
      <AppointmentActions key={appointment.id} appointment={appointment} />
      <Row>
        <Button compact variant="quiet" icon="info" label={t('details')} onPress={open} />
      </Row>
    </AppointmentCard>
  );
}
