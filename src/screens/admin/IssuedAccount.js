import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lastDayOf } from '../../../rules/accounts/temporaryPasswords.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Column from '../../components/Column';
import { PrintButton } from '../../components/DocumentButtons';
import Fact from '../../components/Fact';
import Notice from '../../components/Notice';
import { LETTER_CSS, lettersHtml, letterText } from '../../exporters/letters/letterHtml';
import LetterLanguage from '../../forms/letters/LetterLanguage';
import { useSender } from '../../hooks/letters';
import useFormat from '../../hooks/useFormat';
import { reportError } from '../../platform/crashReports';
import { showToast } from '../../stores/toast';
import LocalAddressNotice from '../letters/LocalAddressNotice';

/** A sign-in ID with its temporary password, to copy or to print as a letter. */
export default function IssuedAccount({ issued: { user, premises, temporaryPassword } }) {
  const { t, i18n } = useTranslation('admin');
  const format = useFormat();
  const [language, setLanguage] = useState(i18n.language);
  const sending = { ...useSender(), language };
  const letter = {
    name: user.displayName,
    address: premises?.address ?? user.address ?? '',
    isOfficer: user.role === 'officer',
    loginId: user.loginId,
    temporaryPassword,
    expiresOn: lastDayOf(user.passwordIssuedAt, format.timeZone),
  };

  async function copy() {
    const copied = await setStringAsync(letterText(letter, sending)).catch(reportError);
    if (copied) showToast(t('issued.copied'));
    else showToast(t('issued.notCopied'), 'fail');
  }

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
      <AppText variant="secondary">
        {t('issued.firstSignIn', { day: format.day(letter.expiresOn) })}
      </AppText>
      <LetterLanguage value={language} onChange={setLanguage} />
      <ButtonRow>
        <Button label={t('common:actions.copy')} icon="copy" variant="secondary" onPress={copy} />
        <PrintButton
          printsScreen
          label={t('letters:print')}
          title={t('issued.letterTitle', { name: letter.name })}
          css={LETTER_CSS}
          body={() => lettersHtml([letter], sending)}
        />
      </ButtonRow>
      <LocalAddressNotice />
    </Column>
  );
}
