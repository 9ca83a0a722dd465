import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Fact from '../../components/Fact';
import Row from '../../components/Row';
import { StalledChip } from '../../forms/components/enrolments/EnrolmentChip';
import useFormat from '../../hooks/useFormat';
import { useUser } from '../../stores/session';
import { eventText, nextVisitText, officerText } from '../../utils/i18n/enrolments';

function NextVisit({ enrolment }) {
  const { t } = useTranslation('enrolments');
  const navigation = useNavigation();
  const format = useFormat();
  const { role } = useUser();
  const { nextAppointment, stalled } = enrolment;
  const text = nextVisitText(enrolment, t, format);
  const open = () => navigation.navigate('Appointment', { id: nextAppointment.id });
  const unplanned = stalled && role === 'officer' ? <StalledChip /> : <AppText>{text}</AppText>;
  return (
    <Fact label={t('fields.next')}>
      <Row>
        {nextAppointment ? (
          <Button compact variant="quiet" icon="calendar" label={text} onPress={open} />
        ) : (
          unplanned
        )}
      </Row>
    </Fact>
  );
}

/** Where an enrolment stands, and what each side has said. */
export default function EnrolmentFacts({ enrolment }) {
  const { t } = useTranslation('enrolments');
  const format = useFormat();
  const { role } = useUser();
  const { status, note, reason, enrolledOn } = enrolment;
  const isWaiting = status === 'applied' && role === 'operator';
  return (
    <>
      <AppText bold>{eventText(enrolment, t, format)}</AppText>
      {isWaiting && <AppText>{t('apply.waiting')}</AppText>}
      {Boolean(note) && <Fact label={t('fields.note')} value={note} />}
      {Boolean(reason) && status !== 'completed' && (
        <Fact
          label={t(status === 'enrolled' ? 'fields.reply' : 'fields.reasonGiven')}
          value={reason}
        />
      )}
      {Boolean(enrolledOn) && (
        <Fact label={t('fields.officer')} value={officerText(enrolment, t)} />
      )}
      {status === 'enrolled' && <NextVisit enrolment={enrolment} />}
    </>
  );
}
