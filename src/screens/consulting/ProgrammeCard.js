import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ConsultingStatusChip, {
  CONSULTING_TONES,
} from '../../forms/components/consulting/ConsultingStatusChip';
import Row from '../../components/Row';
import ProgrammeSteps from '../../forms/components/consulting/ProgrammeSteps';

/** A programme. With its `progress` at a premises, also its status and steps. */
export default function ProgrammeCard({ programme, progress, level, style, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card tone={CONSULTING_TONES[progress?.status] ?? 'neutral'} style={style}>
      <Row justify="space-between">
        <AppText variant="cardTitle" level={level}>
          {t(`programme.${programme}`)}
        </AppText>
        {progress && <ConsultingStatusChip status={progress.status} />}
      </Row>
      {children}
      {progress?.visits.length > 0 && (
        <ProgrammeSteps
          progress={progress}
          onOpen={({ id }) => navigation.navigate('ConsultingRecord', { id })}
        />
      )}
    </Card>
  );
}
