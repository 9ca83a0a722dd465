import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isOfficial } from '../../../rules/accounts/roles.js';
import { isOpen } from '../../../rules/enrolments/standing.js';
import Button from '../../components/Button';
import Row from '../../components/Row';
import ApplyButton from '../../forms/enrolments/ApplyButton';
import { usePremises } from '../../hooks/premises';
import { useUser } from '../../stores/session';
import EnrolmentActions from './EnrolmentActions';

function Join({ premisesId, programme, again }) {
  const { t } = useTranslation('enrolments');
  const navigation = useNavigation();
  const user = useUser();
  const { data: premises } = usePremises(premisesId);
  if (user.role === 'operator') return <ApplyButton {...{ premisesId, programme, again }} />;
  if (!isOfficial(user) || !premises || premises.closedOn) return null;
  const label = t(again ? 'enrol.again' : 'enrol.save');
  return (
    <Button
      variant="secondary"
      label={label}
      accessibilityLabel={`${label}: ${t(`common:programme.${programme}`)}`}
      onPress={() => navigation.navigate('Enrol', { premisesId, programme })}
    />
  );
}

/** The ways on from a programme's card: its `current` enrolment, its others, and a new one. */
export default function ProgrammeEnrolment({ premisesId, programme, current, enrolments }) {
  const { t } = useTranslation('enrolments');
  const navigation = useNavigation();
  const { role } = useUser();
  const actsHere = current && (role === 'operator' || current.status === 'applied');
  const linked = enrolments.filter(({ enrolledOn }) => enrolledOn);
  return (
    <>
      {actsHere && <EnrolmentActions enrolment={current} />}
      {linked.length > 0 && (
        <Row>
          {linked.map(({ id, year, status }) => (
            <Button
              key={id}
              compact
              variant="quiet"
              icon="arrow-right"
              label={t(id === current.id ? 'details' : 'earlier', {
                year,
                status: t(`status.${status}`),
              })}
              onPress={() => navigation.navigate('Enrolment', { id })}
            />
          ))}
        </Row>
      )}
      {!enrolments.some(isOpen) && <Join {...{ premisesId, programme }} again={Boolean(current)} />}
    </>
  );
}
