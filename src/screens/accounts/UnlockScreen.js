import { useEffect } from 'react';
import Button from '../../components/Button';
import EntranceCard from '../../components/EntranceCard';
import SignInForm from '../../forms/accounts/SignInForm';
import { unlock, useUser } from '../../stores/session';
import { confirmOwner } from '../../platform/deviceUnlock';
import useTranslation from '../../hooks/useTranslation';

async function askDevice(prompt) {
  if (await confirmOwner(prompt)) unlock();
}

export default function UnlockScreen() {
  const { t } = useTranslation('accounts');
  const { loginId } = useUser();
  const prompt = t('unlock.prompt');
  useEffect(() => {
    askDevice(prompt);
  }, [prompt]);
  return (
    <EntranceCard icon="lock" title={t('unlock.title')} message={t('unlock.message')}>
      <Button
        variant="secondary"
        icon="unlock"
        label={t('unlock.action')}
        onPress={() => askDevice(prompt)}
      />
      <SignInForm knownLoginId={loginId} />
    </EntranceCard>
  );
}
