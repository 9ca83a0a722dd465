import { useTranslation } from 'react-i18next';
import { fallsShort } from '../../../rules/answers.js';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import { BASIC_TONES } from '../../utils/verdictTones';

/** What a Basic finding means for the designation, said as soon as it is chosen. */
export default function Consequence({ item, answer }) {
  const { t } = useTranslation('wizard');
  if (item.area !== 'basic' || !fallsShort(item, answer)) return null;
  const { verdict } = answer;
  return (
    <Notice tone={BASIC_TONES[verdict]} title={t(`consequence.${verdict}`)}>
      {verdict === 'noncompliant' && Boolean(item.actionGuidance) && (
        <AppText variant="secondary">{item.actionGuidance}</AppText>
      )}
      <AppText variant="secondary">{item.improvementText}</AppText>
    </Notice>
  );
}
