import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import { BASIC_TONES } from '../../utils/i18n/reports/verdictTones';
import { useWizard } from './WizardContext';

/** What a Basic finding means for the designation, said as soon as it is chosen. */
export default function Consequence({ item, verdict }) {
  const { t } = useWizard();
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
