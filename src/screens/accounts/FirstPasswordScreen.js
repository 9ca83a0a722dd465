import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import SignInCard from '../../components/SignInCard';
import PasswordForm from '../../forms/accounts/PasswordForm';
import { signOut } from '../../stores/session';

/** All that a temporary password opens. */
export default function FirstPasswordScreen() {
  const { t } = useTranslation('accounts');
  return (
    <SignInCard icon="lock" title={t('password.firstTitle')} message={t('password.firstWhy')}>
      <PasswordForm temporary />
      <Button compact variant="quiet" label={t('signOut.action')} onPress={signOut} />
    </SignInCard>
  );
}
