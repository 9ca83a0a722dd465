import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Column from '../../../components/Column';
import { PrintButton } from '../../../components/DocumentButtons';
import Fact from '../../../components/Fact';
import Notice from '../../../components/Notice';
import { reportError } from '../../../platform/crashReports';
import html from '../../../exporters/html';
import { showToast } from '../../../stores/toast';

/** A sign-in ID with its temporary password, to copy or to print and hand over. */
export default function IssuedAccount({ issued: { user, temporaryPassword } }) {
  const { t } = useTranslation('admin');
  const title = t('issued.slipTitle', { name: user.displayName });
  const lines = [
    `${t('loginId')}: ${user.loginId}`,
    `${t('issued.password')}: ${temporaryPassword}`,
    t('issued.firstSignIn'),
  ];

  async function copy() {
    const copied = await setStringAsync([title, ...lines].join('\n')).catch(reportError);
    if (copied) showToast(t('issued.copied'));
    else showToast(t('issued.notCopied'), 'fail');
  }

  const slip = () =>
    html`<h1>${title}</h1>
      ${lines.map((line) => html`<p>${line}</p>`)}`;

  return (
    <Column>
      <Notice tone="attention">{t('issued.once')}</Notice>
      <Fact label={t('loginId')}>
        <AppText variant="title" selectable testID="issued-login-id">
          {user.loginId}
        </AppText>
      </Fact>
      <Fact label={t('issued.password')}>
        <AppText variant="title" selectable testID="issued-password">
          {temporaryPassword}
        </AppText>
      </Fact>
      <AppText variant="secondary">{t('issued.firstSignIn')}</AppText>
      <ButtonRow>
        <Button label={t('common:actions.copy')} icon="copy" variant="secondary" onPress={copy} />
        <PrintButton title={title} body={slip} />
      </ButtonRow>
    </Column>
  );
}
