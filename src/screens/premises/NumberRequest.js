import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatBizRegNo } from '../../../rules/text.js';
import Button from '../../components/Button';
import Fact from '../../components/Fact';
import Notice from '../../components/Notice';
import { usePremises } from '../../hooks/premises';
import { useLeaveRegistrationNumber } from '../../hooks/registrationNumber';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/i18n/errorText';

export function EnterNumberButton({ premisesId: id, variant = 'secondary', isChange }) {
  const { t } = useTranslation('premises');
  const navigation = useNavigation();
  const open = () => navigation.navigate('RegistrationNumber', { id });
  return (
    <Button
      compact
      variant={variant}
      label={t(isChange ? 'number.change' : 'number.enter')}
      onPress={open}
    />
  );
}

export function LeaveNumberButton({ premisesId, label }) {
  const leave = useLeaveRegistrationNumber(premisesId);
  const onError = (error) => showToast(errorText(error), 'fail');
  const press = () => leave.mutate(undefined, { onError });
  return <Button compact variant="quiet" label={label} busy={leave.isPending} onPress={press} />;
}

export const asksForNumber = ({ bizRegNo, bizRegNoAsked }) => bizRegNo === null && !bizRegNoAsked;

/** Asks the owner of an imported premises for its registration number, once. */
export default function NumberRequest({ premises }) {
  const { t } = useTranslation('premises');
  const actions = (
    <>
      <EnterNumberButton premisesId={premises.id} />
      <LeaveNumberButton premisesId={premises.id} label={t('number.skip')} />
    </>
  );
  return <Notice actions={actions}>{t('number.request')}</Notice>;
}

/** The owner's number in Settings, where a blank can be filled at any time. */
export function NumberSetting({ premisesId }) {
  const { t } = useTranslation('premises');
  const premises = usePremises(premisesId).data;
  if (!premises) return null;
  const { bizRegNo, claimedBizRegNo } = premises;
  const blank = claimedBizRegNo
    ? t('number.beingSettled', { number: formatBizRegNo(claimedBizRegNo) })
    : t('number.notGiven');
  return (
    <>
      <Fact label={t('detail.bizRegNo')} value={formatBizRegNo(bizRegNo) || blank} />
      {!bizRegNo && <EnterNumberButton premisesId={premisesId} />}
    </>
  );
}
