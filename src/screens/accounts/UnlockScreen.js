import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import SignInCard from '../../components/SignInCard';
import SignInForm from '../../forms/accounts/SignInForm';
import { unlock, useUser } from '../../stores/session';
import { confirmOwner } from '../../platform/deviceUnlock';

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
    <SignInCard icon="lock" title={t('unlock.title')} message={t('unlock.message')}>
      <Button
        variant="secondary"
        icon="unlock"
        label={t('unlock.action')}
        onPress={() => askDevice(prompt)}
      />
      <SignInForm knownLoginId={loginId} />
    </SignInCard>
  );
}
