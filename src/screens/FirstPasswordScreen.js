import Button from '../components/Button';
import EntranceCard from '../components/EntranceCard';
import PasswordForm from '../forms/PasswordForm';
import { signOut } from '../stores/session';
import useTranslation from '../utils/useTranslation';

/** All that a temporary password opens. */
export default function FirstPasswordScreen() {
  const { t } = useTranslation('account');
  return (
    <EntranceCard icon="lock" title={t('password.firstTitle')} message={t('password.firstWhy')}>
      <PasswordForm temporary />
      <Button compact variant="quiet" label={t('signOut.action')} onPress={signOut} />
    </EntranceCard>
  );
}
