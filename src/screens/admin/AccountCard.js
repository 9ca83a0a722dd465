import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import { useResetPassword, useSetAccountActive } from '../../hooks/admin';
import { useUser } from '../../stores/session';
import { confirm } from '../../stores/confirm';
import { errorText } from '../../utils/i18n/errorText';
import { showToast } from '../../stores/toast';

const showFailure = (error) => showToast(errorText(error, 'admin'), 'fail');

function standingOf({ active, mustChangePassword }) {
  if (!active) return { standing: 'disabled', tone: 'fail' };
  return mustChangePassword
    ? { standing: 'temporary', tone: 'attention' }
    : { standing: 'active', tone: 'good' };
}

export default function AccountCard({ account, onIssued }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const isOwn = useUser().id === account.id;
  const setActive = useSetAccountActive();
  const reset = useResetPassword();
  const { id, loginId, active, premisesId } = account;
  const name = account.premisesName ?? account.displayName;
  const { standing, tone } = standingOf(account);

  const agreesTo = (act) =>
    confirm({
      title: t(`accounts.${act}Title`, { name }),
      message: t(`accounts.${act}Message`),
      confirmLabel: t(`accounts.${act}`),
      danger: true,
    });

  async function toggle() {
    if (active && !(await agreesTo('disable'))) return;
    const done = t(active ? 'accounts.nowDisabled' : 'accounts.nowEnabled');
    await setActive.mutateAsync({ id, active: !active }).then(() => showToast(done), showFailure);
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
      <AppText variant="secondary" selectable>{`${t('loginId')}: ${loginId}`}</AppText>
      <Row>
        <Chip label={t(`accounts.standing.${standing}`)} tone={tone} />
        <Chip
          label={t(`common:role.${account.isAdmin ? 'admin' : account.role}`)}
          tone="action"
          icon={null}
          outlined
        />
      </Row>
      {isOwn ? (
        <AppText variant="secondary">{t('accounts.own')}</AppText>
      ) : (
        <ButtonRow>
          {premisesId &&
            action('editProfile', {
              onPress: () => navigation.navigate('AdminPremises', { id: premisesId }),
            })}
          {active && action('reset', { busy: reset.isPending, onPress: issuePassword })}
          {action(active ? 'disable' : 'enable', {
            variant: active ? 'danger' : 'secondary',
            busy: setActive.isPending,
            onPress: toggle,
          })}
        </ButtonRow>
      )}
    </Card>
  );
}
