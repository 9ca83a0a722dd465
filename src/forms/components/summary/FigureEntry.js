import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import useFormat from '../../../hooks/useFormat';
import { VERDICT_TONES } from '../../../utils/i18n/reports/verdictTones';
import { daysText, itemText } from '../../../utils/i18n/summary/words';
import CorrectionChips, { correctionTone } from '../corrections/CorrectionChips';
import VerdictChip from '../reports/VerdictChip';

function Result({ report }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap="xs">
      <AppText variant="secondary">
        {`${t(`assessmentType.${report.type}`)} · ${format.date(report.submittedAt)}`}
      </AppText>
      <Row>
        <AppText bold>{t('points', { count: report.total })}</AppText>
        <VerdictChip verdict={report.verdict} />
      </Row>
    </Column>
  );
}

function Correction({ correction }) {
  const { t, i18n } = useTranslation('summary');
  const format = useFormat();
  const { openedAt, daysToFix } = correction;
  const facts = [
    t('raisedOn', { day: format.date(openedAt) }),
    daysToFix !== null && t('fixedIn', { days: daysText(daysToFix, t) }),
  ];
  return (
    <>
      <AppText>{itemText(correction, i18n.language)}</AppText>
      <AppText variant="secondary">{facts.filter(Boolean).join(' · ')}</AppText>
      <CorrectionChips correction={correction} />
    </>
  );
}

function destinationOf({ premisesId, report, correction }) {
  if (report) return ['Report', { id: report.id }];
  return [correction ? 'Corrections' : 'PremisesDetail', { id: premisesId }];
}

/** A premises in a figure's list, with the report or correction for which it was counted. */
export default function FigureEntry({ entry }) {
  const navigation = useNavigation();
  const today = useFormat().today();
  const { name, neighbourhood, report, claim, correction } = entry;
  const tone = correction ? correctionTone(correction, today) : VERDICT_TONES[report?.verdict];
  return (
    <Card role="link" tone={tone} onPress={() => navigation.navigate(...destinationOf(entry))}>
      <Row justify="space-between">
        <AppText variant="cardTitle">{name}</AppText>
        {neighbourhood && <AppText variant="secondary">{neighbourhood}</AppText>}
      </Row>
      {claim && <Result report={claim} />}
      {report && <Result report={report} />}
      {correction && <Correction correction={correction} />}
    </Card>
  );
}
