import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatBizRegNo } from '../../../rules/text.js';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useFormat from '../../hooks/useFormat';
import { useUser } from '../../stores/session';
import { EnterNumberButton, LeaveNumberButton } from './NumberRequest';

function PremisesLink({ to, label }) {
  const { t } = useTranslation('premises');
  const navigation = useNavigation();
  return (
    <Button
      compact
      variant="secondary"
      label={t(label, { name: to.name })}
      onPress={() => navigation.push('PremisesDetail', { id: to.id })}
    />
  );
}

function NumberClaim({ premises: { id, claimedBizRegNo, numberHolder } }) {
  const { t } = useTranslation('premises');
  const actions = (
    <>
      {numberHolder && <PremisesLink to={numberHolder} label="claim.holder" />}
      <EnterNumberButton premisesId={id} />
      <LeaveNumberButton premisesId={id} label={t('claim.dismiss')} />
    </>
  );
  return (
    <Notice tone="attention" title={t('claim.title')} actions={actions}>
      {t(numberHolder === null ? 'claim.freed' : 'claim.taken', {
        number: formatBizRegNo(claimedBizRegNo),
      })}
    </Notice>
  );
}

/** For officers: that a premises has closed, who owned it before and after, and a number to settle. */
export default function OwnerNotices({ premises }) {
  const { t } = useTranslation('premises');
  const format = useFormat();
  const { isConsultant } = useUser();
  const { closedOn, handedOverOn, predecessor, successor, claimedBizRegNo } = premises;
  return (
    <>
      {closedOn && (
        <Notice
          tone="attention"
          icon="x-circle"
          actions={successor && <PremisesLink to={successor} label="handover.successor" />}
        >
          {t('closing.state')}
        </Notice>
      )}
      {predecessor && (
        <Notice
          icon="repeat"
          actions={<PremisesLink to={predecessor} label="handover.predecessor" />}
        >
          {t('handover.since', { day: format.day(handedOverOn) })}
        </Notice>
      )}
      {claimedBizRegNo && !closedOn && !isConsultant && <NumberClaim premises={premises} />}
    </>
  );
}
