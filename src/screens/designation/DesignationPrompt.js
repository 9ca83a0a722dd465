import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isOfficial } from '../../../rules/accounts/roles.js';
import { awaitsDecision } from '../../../rules/designation/decisions.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import wholeDates from '../../components/wholeDates';
import useFormat from '../../hooks/useFormat';
import { usePremises } from '../../hooks/premises';
import { useUser } from '../../stores/session';

/** Asks an officer to decide on the designation after a failed follow-up. It decides nothing. */
export default function DesignationPrompt({ premisesId, plain }) {
  const { t } = useTranslation('designation');
  const format = useFormat();
  const navigation = useNavigation();
  const user = useUser();
  const { data: premises } = usePremises(premisesId);
  if (!isOfficial(user) || !premises || premises.closedOn || !awaitsDecision(premises)) return null;

  const decide = (
    <Button
      compact
      variant="secondary"
      label={t('prompt.decide')}
      onPress={() => navigation.navigate('Designation', { id: premisesId })}
    />
  );
  return (
    <Notice tone="attention" title={t('prompt.title')} actions={!plain && decide}>
      <AppText>
        {wholeDates(t('prompt.message', { date: format.date(premises.failedFollowUpAt) }))}
      </AppText>
    </Notice>
  );
}
