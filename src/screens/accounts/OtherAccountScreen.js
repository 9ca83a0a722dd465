import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import SignInCard from '../../components/SignInCard';
import { dropInvitation, useInvitation } from '../../stores/invitation';
import { signOut, useUser } from '../../stores/session';

/** For an owner of two restaurants, who scans the second letter while signed in for the first. */
export default function OtherAccountScreen() {
  const { t } = useTranslation('accounts');
  const loginId = useInvitation((invitation) => invitation.loginId);
  const name = useUser().displayName;
  return (
    <SignInCard
      icon="users"
      title={t('other.title')}
      message={t('other.message', { loginId, name })}
    >
      <Button label={t('other.switch', { loginId })} onPress={signOut} />
      <Button variant="secondary" label={t('other.stay', { name })} onPress={dropInvitation} />
    </SignInCard>
  );
}
