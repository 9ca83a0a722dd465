import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../../hooks/useFormat';
import { VERDICT_TONES } from '../../../utils/i18n/reports/verdictTones';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import VoidedCard from '../voids/VoidedCard';
import VerdictChip from './VerdictChip';
import wholeDates from '../../../components/wholeDates';
import { premisesNameOf } from '../../../utils/i18n/reports/premisesName';

/** A listed report. Children join its chips. */
export default function ReportCard({ report, showPremises, underDayHeading, children }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const navigation = useNavigation();
  const type = t(`common:assessmentType.${report.type}`);
  const details = [
    showPremises && type,
    report.type !== 'self' && report.authorName,
    format[underDayHeading ? 'time' : 'dateTime'](report.submittedAt),
  ]
    .filter(Boolean)
    .join(' · ');
  const title = showPremises ? premisesNameOf(report, t) : type;
  const open = () => navigation.navigate('Report', { id: report.id });
  if (report.voided) return <VoidedCard record={report} {...{ title, details }} onPress={open} />;

  return (
    <Card tone={VERDICT_TONES[report.verdict]} onPress={open}>
      <Row wrap={false} gap="md">
        <Column gap="xs" style={styles.about}>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="secondary">{wholeDates(details)}</AppText>
        </Column>
        <Column gap="xs">
          <AppText variant="caption" align="right">
            {t('scores.total')}
          </AppText>
          <AppText variant="title" align="right">
            {report.total}
          </AppText>
        </Column>
      </Row>
      <Row>
        <VerdictChip verdict={report.verdict} />
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  about: { flex: 1 },
});
