import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { titleOf } from '../../../rules/accounts/roles.js';
import { lastDayOf } from '../../../rules/accounts/temporaryPasswords.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import { useEditAccount, useResetPassword } from '../../hooks/admin';
import useFormat from '../../hooks/useFormat';
import { useUser } from '../../stores/session';
import { confirm } from '../../stores/confirm';
import { errorText } from '../../utils/i18n/errorText';
import { showToast } from '../../stores/toast';
import TakeoverDialog from './TakeoverDialog';

const showFailure = (error) => showToast(errorText(error, 'admin'), 'fail');

const TONES = {
  closed: 'neutral',
  disabled: 'fail',
  active: 'good',
  unissued: 'neutral',
  expired: 'fail',
  temporary: 'attention',
};

function standingOf({ active, closedOn, mustChangePassword }, lastDay, today) {
  if (!active) return closedOn ? 'closed' : 'disabled';
  if (!mustChangePassword) return 'active';
  if (!lastDay) return 'unissued';
  return lastDay < today ? 'expired' : 'temporary';
}

function LastSignIn({ account: { hasSignedIn, lastSignInAt } }) {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const undated = t(hasSignedIn ? 'accounts.signedInBefore' : 'accounts.neverSignedIn');
  return (
    <AppText variant="secondary">
      {lastSignInAt ? t('accounts.lastSignedIn', { day: format.date(lastSignInAt) }) : undated}
    </AppText>
  );
}

export default function AccountCard({ account, onIssued }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const isOwn = useUser().id === account.id;
  const setActive = useEditAccount();
  // An id, since a list gives this card to other accounts as it scrolls.
  const [leavingId, setLeavingId] = useState(null);
  const reset = useResetPassword();
  const { id, loginId, active, premisesId, address, closedOn, passwordIssuedAt } = account;
  const name = account.premisesName ?? account.displayName;
  const format = useFormat();
  const lastDay = passwordIssuedAt && lastDayOf(passwordIssuedAt, format.timeZone);
  const standing = standingOf(account, lastDay, format.today());
  const tone = TONES[standing];

  const agreesTo = (act) =>
    confirm({
      title: t(`accounts.${act}Title`, { name }),
      message: [address, t(`accounts.${act}Message`)].filter(Boolean).join('\n'),
      confirmLabel: t(`accounts.${act}`),
      danger: true,
    });

  async function toggle() {
    if (active && !premisesId) return setLeavingId(id);
    if (active && !(await agreesTo('disable'))) return;
    const done = t(active ? 'accounts.nowDisabled' : 'accounts.nowEnabled');
    await setActive.mutateAsync({ id, active: !active }).then(() => showToast(done), showFailure);
  }

  function disableOfficer(takeover) {
    function onSuccess() {
      showToast(t('accounts.nowDisabled'));
      setLeavingId(null);
    }
    setActive.mutate({ id, active: false, ...takeover }, { onSuccess });
  }

  async function issuePassword() {
    if (await agreesTo('reset')) await reset.mutateAsync(id).then(onIssued, showFailure);
  }

  const action = (act, props) => (
    <Button
      label={t(`accounts.${act}`)}
      accessibilityLabel={`${t(`accounts.${act}`)}: ${name}`}
      variant="secondary"
      compact
      {...props}
    />
  );

  return (
    <Card tone={tone}>
      <AppText variant="cardTitle">{name}</AppText>
      {address ? <AppText>{address}</AppText> : null}
      <AppText variant="secondary" selectable>{`${t('loginId')}: ${loginId}`}</AppText>
      <LastSignIn account={account} />
      <Row>
        <Chip
          label={t(`accounts.standing.${standing}`, { day: lastDay && format.day(lastDay) })}
          tone={tone}
        />
        <Chip label={t(`common:role.${titleOf(account)}`)} tone="action" icon={null} outlined />
      </Row>
      {isOwn && <AppText variant="secondary">{t('accounts.own')}</AppText>}
      <ButtonRow>
        {action('editProfile', {
          onPress: () =>
            navigation.navigate(premisesId ? 'AdminPremises' : 'AdminEditOfficer', {
              id: premisesId ?? id,
            }),
        })}
        {!isOwn && active && action('reset', { busy: reset.isPending, onPress: issuePassword })}
        {!isOwn &&
          !closedOn &&
          action(active ? 'disable' : 'enable', {
            variant: active ? 'danger' : 'secondary',
            busy: setActive.isPending,
            onPress: toggle,
          })}
      </ButtonRow>
      {leavingId === id && (
        <TakeoverDialog
          officer={account}
          change={setActive}
          onConfirm={disableOfficer}
          onClose={() => setLeavingId(null)}
        />
      )}
    </Card>
  );
}
