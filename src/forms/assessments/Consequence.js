import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import { BASIC_TONES } from '../../utils/i18n/reports/verdictTones';

/** What a Basic finding means for the designation, said as soon as it is chosen. */
export default function Consequence({ item, verdict }) {
  const { t } = useTranslation('assessments');
  if (!verdict || verdict === 'compliant') return null;
  return (
    <Notice tone={BASIC_TONES[verdict]} title={t(`consequence.${verdict}`)}>
      {verdict === 'noncompliant' && Boolean(item.actionGuidance) && (
        <AppText variant="secondary">{item.actionGuidance}</AppText>
      )}
      <AppText variant="secondary">{item.improvementText}</AppText>
    </Notice>
  );
}
