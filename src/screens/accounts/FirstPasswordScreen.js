import Button from '../../components/Button';
import EntranceCard from '../../components/EntranceCard';
import PasswordForm from '../../forms/accounts/PasswordForm';
import { signOut } from '../../stores/session';
import useTranslation from '../../hooks/useTranslation';

/** All that a temporary password opens. */
export default function FirstPasswordScreen() {
  const { t } = useTranslation('accounts');
  return (
    <EntranceCard icon="lock" title={t('password.firstTitle')} message={t('password.firstWhy')}>
      <PasswordForm temporary />
      <Button compact variant="quiet" label={t('signOut.action')} onPress={signOut} />
    </EntranceCard>
  );
}
