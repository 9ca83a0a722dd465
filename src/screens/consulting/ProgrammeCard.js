import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../rules/enrolments/standing.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Row from '../../components/Row';
import ConsultingStatusChip, {
  CONSULTING_TONES,
} from '../../forms/components/consulting/ConsultingStatusChip';
import ProgrammeSteps from '../../forms/components/consulting/ProgrammeSteps';
import EnrolmentChip, { enrolmentTone } from '../../forms/components/enrolments/EnrolmentChip';
import EnrolmentFacts from '../enrolments/EnrolmentFacts';
import ProgrammeEnrolment from '../enrolments/ProgrammeEnrolment';

/** A programme. With a premises' `progress` and `enrolments`, also where it stands there. */
export default function ProgrammeCard({
  premisesId,
  programme,
  progress,
  enrolments,
  level,
  style,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const own = enrolments?.filter((enrolment) => enrolment.programme === programme);
  const current = own?.find(isOpen) ?? own?.[0];
  const tone = current ? enrolmentTone(current) : CONSULTING_TONES[progress?.status];
  return (
    <Card tone={tone ?? 'neutral'} style={style}>
      <Row justify="space-between">
        <AppText variant="cardTitle" level={level}>
          {t(`programme.${programme}`)}
        </AppText>
        {current ? (
          <EnrolmentChip enrolment={current} />
        ) : (
          progress && <ConsultingStatusChip status={progress.status} />
        )}
      </Row>
      {children}
      {current && <EnrolmentFacts enrolment={current} />}
      {progress?.visits.length > 0 && (
        <ProgrammeSteps
          progress={progress}
          onOpen={({ id }) => navigation.navigate('ConsultingRecord', { id })}
        />
      )}
      {own && <ProgrammeEnrolment {...{ premisesId, programme, current }} enrolments={own} />}
    </Card>
  );
}
