import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../rules/vocabulary.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import SignInCard from '../../components/SignInCard';
import SignInForm from '../../forms/accounts/SignInForm';
import { useInvitation } from '../../stores/invitation';
import { changeSettings } from '../../stores/settings';

export default function SignInScreen() {
  const { t, i18n } = useTranslation('accounts');
  const otherLanguage = LANGUAGES.find((other) => other !== i18n.language);
  const invitedId = useInvitation((invitation) => invitation.loginId);
  return (
    <SignInCard
      icon="shield"
      title={t('common:routes.SignIn')}
      heading={t('common:appName')}
      message={t('signIn.purpose')}
    >
      <SignInForm knownLoginId={invitedId} />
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
    </SignInCard>
  );
}
