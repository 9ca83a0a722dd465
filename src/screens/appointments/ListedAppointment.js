import { useNavigation } from '@react-navigation/native';
import AppointmentCard from '../../forms/components/appointments/AppointmentCard';
import { useUser } from '../../stores/session';
import AppointmentActions from './AppointmentActions';

/** An operator answers on the card itself; an officer opens it. */
export default function ListedAppointment(props) {
  const navigation = useNavigation();
  const { role } = useUser();
  const { appointment } = props;

  if (role === 'officer') {
    const open = () => navigation.navigate('Appointment', { id: appointment.id });
    return <AppointmentCard {...props} onPress={open} />;
  }
  return (
    <AppointmentCard {...props}>
      {/* The key keeps a typed note from following a recycled list row. */}
      <AppointmentActions key={appointment.id} appointment={appointment} />
    </AppointmentCard>
  );
}
