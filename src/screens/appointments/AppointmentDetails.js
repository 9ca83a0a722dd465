import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isOpen } from '../../../rules/appointments/transitions.js';
import Button from '../../components/Button';
import CallButton from '../../components/CallButton';
import { SaveButton } from '../../components/DocumentButtons';
import Fact from '../../components/Fact';
import Row from '../../components/Row';
import fileNameFor from '../../exporters/fileNameFor';
import { fetchCalendarEntry, useIsOver } from '../../hooks/appointments';
import useFormat from '../../hooks/useFormat';
import { useUser } from '../../stores/session';

/** Nothing, when the number is not known. */
function Phone({ label, phone }) {
  if (!phone) return null;
  return (
    <Row wrap={false}>
      <Fact label={label} value={phone} style={styles.fact} />
      <CallButton phone={phone} name={label} />
    </Row>
  );
}

/** Until it is over, saves the appointment as a calendar's entry. */
function CalendarButton({ appointment }) {
  const { t } = useTranslation('appointments');
  const { id, programme, startsAt } = appointment;
  const day = useFormat().dayOf(startsAt);
  if (useIsOver(appointment) || !isOpen(appointment)) return null;
  const purpose = t(`common:programme.${programme}`);
  const file = async () => ({
    name: fileNameFor(`${purpose} ${day}`, 'ics'),
    type: 'text/calendar',
    bytes: await fetchCalendarEntry(id, purpose),
  });
  return <SaveButton compact variant="quiet" icon="calendar" label={t('calendar')} file={file} />;
}

/** Where the visit is, and whom to ring. */
export default function AppointmentDetails({ appointment }) {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { role, government } = useUser();
  const { address, phone, premisesId } = appointment;
  return (
    <>
      {Boolean(address) && <Fact label={t('address')} value={address} />}
      {role === 'officer' && <Phone label={t('premisesPhone')} phone={phone} />}
      <Phone label={t('officePhone')} phone={government.phone} />
      <Row>
        <CalendarButton appointment={appointment} />
        <Button
          compact
          variant="quiet"
          icon="map-pin"
          label={t('openPremises')}
          onPress={() => navigation.navigate('PremisesDetail', { id: premisesId })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1 },
});
