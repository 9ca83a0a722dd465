import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import { PrintButton } from '../../components/DocumentButtons';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { LETTER_CSS, lettersHtml } from '../../exporters/letters/letterHtml';
import LetterLanguage from '../../forms/letters/LetterLanguage';
import { useLeaveQuestion, usePasswordGuard, useSender } from '../../hooks/letters';
import { confirm } from '../../stores/confirm';
import LocalAddressNotice from './LocalAddressNotice';

/** Letters whose passwords exist only on this screen. `askedFor` is how many were asked for. */
export default function MadeLetters({ items, askedFor, onDone }) {
  const { t, i18n } = useTranslation('letters');
  const [language, setLanguage] = useState(i18n.language);
  const [isPrinted, setPrinted] = useState(false);
  const sender = useSender();
  const count = items.length;
  const question = useLeaveQuestion('batch');
  usePasswordGuard(count > 0, 'batch');
  const title = t('common:routes.AdminLetters');

  function sheets() {
    setPrinted(true);
    const letters = items.map(({ premises: { name, address }, ...keys }) => ({
      name,
      address,
      ...keys,
    }));
    return lettersHtml(letters, { ...sender, language });
  }

  async function finish() {
    if (count === 0 || isPrinted || (await confirm(question))) onDone();
  }

  return (
    <Page
      title={title}
      narrow
      footer={
        <ActionBar>
          <Button label={t('common:actions.done')} variant="secondary" onPress={finish} />
          {count > 0 && (
            <PrintButton
              printsScreen
              variant="primary"
              label={t('printAll', { count })}
              title={title}
              css={LETTER_CSS}
              body={sheets}
            />
          )}
        </ActionBar>
      }
    >
      {askedFor > count && <Notice>{t('leftOut', { count: askedFor - count })}</Notice>}
      {count > 0 && (
        <Card tone="good">
          <Column>
            <AppText variant="cardTitle" level={2}>
              {t('ready', { count })}
            </AppText>
            <Notice tone="attention">{t('once')}</Notice>
            <LetterLanguage value={language} onChange={setLanguage} />
            <AppText variant="secondary">{t('envelope')}</AppText>
          </Column>
        </Card>
      )}
      <LocalAddressNotice />
    </Page>
  );
}
