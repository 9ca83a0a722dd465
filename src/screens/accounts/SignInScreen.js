import { LANGUAGES } from '../../../rules/vocabulary.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EntranceCard from '../../components/EntranceCard';
import SignInForm from '../../forms/accounts/SignInForm';
import { changeSettings } from '../../stores/settings';
import useTranslation from '../../hooks/useTranslation';

export default function SignInScreen() {
  const { t, language } = useTranslation('accounts');
  const otherLanguage = LANGUAGES.find((other) => other !== language);
  return (
    <EntranceCard
      icon="shield"
      title={t('common:routes.SignIn')}
      heading={t('common:appName')}
      message={t('signIn.purpose')}
    >
      <SignInForm />
      <AppText variant="secondary" align="center">
        {t('signIn.help')}
      </AppText>
      <Button
        compact
        variant="quiet"
        icon="globe"
        label={t(`common:language.${otherLanguage}`)}
        onPress={() => changeSettings({ language: otherLanguage })}
      />
    </EntranceCard>
  );
}
