import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Page from '../../components/Page';
import PasswordForm from '../../forms/accounts/PasswordForm';

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  return (
    <Page narrow title={t('common:routes.ChangePassword')}>
      <AppText tone="neutral">{t('password.endsOthers')}</AppText>
      <Card>
        <PasswordForm onChanged={navigation.goBack} />
      </Card>
    </Page>
  );
}
