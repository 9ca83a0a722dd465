import { useTranslation } from 'react-i18next';
import { titleOf } from '../../../rules/accounts/roles.js';
import { LANGUAGES } from '../../../rules/vocabulary.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoiceGroup from '../../components/ChoiceGroup';
import Fact from '../../components/Fact';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { signOut, useUser } from '../../stores/session';
import { changeSettings, useSettings } from '../../stores/settings';
import { confirm } from '../../stores/confirm';
import { NumberSetting } from '../premises/NumberRequest';
import UnlockSetting from './UnlockSetting';
import useGovernmentName from '../../hooks/useGovernmentName';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  const user = useUser();
  const governmentName = useGovernmentName();
  const language = useSettings((settings) => settings.language);
  const languages = [
    { value: null, label: t('settings.deviceLanguage') },
    ...LANGUAGES.map((value) => ({ value, label: t(`common:language.${value}`) })),
  ];

  async function askToSignOut() {
    const agreed = await confirm({
      title: t('signOut.question'),
      message: t('signOut.effect'),
      confirmLabel: t('signOut.action'),
    });
    if (agreed) await signOut();
  }

  return (
    <Page narrow title={t('common:routes.Settings')}>
      <Card tone="action">
        <AppText variant="cardTitle" level={2}>
          {user.premisesName ?? user.displayName}
        </AppText>
        <Row gap="xl" align="flex-start">
          <Fact label={t('signIn.loginId')} value={user.loginId} />
          <Fact label={t('settings.role')} value={t(`common:role.${titleOf(user)}`)} />
          <Fact label={t('settings.government')} value={governmentName} />
        </Row>
        {user.premisesId && <NumberSetting premisesId={user.premisesId} />}
      </Card>
      <Card>
        <Section title={t('settings.language')}>
          <ChoiceGroup
            hideLabel
            stacked
            label={t('settings.language')}
            options={languages}
            value={language}
            onChange={(chosen) => changeSettings({ language: chosen })}
          />
        </Section>
      </Card>
      <Card>
        <Section title={t('settings.security')}>
          <UnlockSetting />
          <Button
            variant="secondary"
            icon="lock"
            label={t('common:routes.ChangePassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <Button
            variant="danger"
            icon="log-out"
            label={t('signOut.action')}
            onPress={askToSignOut}
          />
        </Section>
      </Card>
    </Page>
  );
}
