import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TEMPORARY_PASSWORD_DAYS } from '../../../rules/accounts/temporaryPasswords.js';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import NeighbourhoodField from '../../forms/premises/NeighbourhoodField';
import { useMakeLetters, usePasswordGuard, useRecipients, useSender } from '../../hooks/letters';
import { confirm } from '../../stores/confirm';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/i18n/errorText';
import LocalAddressNotice from './LocalAddressNotice';
import MadeLetters from './MadeLetters';
import Recipients from './Recipients';

function ChooseRecipients({ choice, onChoose, onMade, navigation }) {
  const { t } = useTranslation('letters');
  const { government } = useSender();
  const query = useRecipients(choice);
  const make = useMakeLetters();
  usePasswordGuard(make.isPending, 'batch');
  const { items = [], holders = 0, nextCursor } = query.data ?? {};
  const { neighbourhood, replace } = choice;

  const agreesToReplace = () =>
    confirm({
      title: t('replaceTitle'),
      message: t('replaceMessage'),
      confirmLabel: t('replaceConfirm'),
      danger: true,
    });

  async function makeLetters() {
    if (replace && holders > 0 && !(await agreesToReplace())) return;
    // A colleague may have made letters since this list came, and no one agreed to replace those.
    const run = { premisesIds: items.map(({ id }) => id), replace: replace && holders > 0 };
    await make.mutateAsync(run).then(
      (made) => onMade({ ...made, askedFor: items.length, nextCursor }),
      (error) => showToast(error.transient ? t('unanswered') : errorText(error), 'fail'),
    );
  }

  const addPhone = (
    <Button
      compact
      variant="secondary"
      label={t('noPhone.action')}
      onPress={() => navigation.navigate('AdminGovernment')}
    />
  );
  const footer = items.length > 0 && (
    <ActionBar status={make.isPending && <AppText variant="secondary">{t('making')}</AppText>}>
      <Button
        label={t('make', { count: items.length })}
        busy={make.isPending}
        disabled={query.isPlaceholderData}
        onPress={makeLetters}
      />
    </ActionBar>
  );

  return (
    <Page title={t('common:routes.AdminLetters')} narrow footer={footer}>
      <AppText>{t('explanation', { days: TEMPORARY_PASSWORD_DAYS })}</AppText>
      <LocalAddressNotice />
      {!government.phone && <Notice actions={addPhone}>{t('noPhone.message')}</Notice>}
      <Card>
        <Column gap="lg">
          <NeighbourhoodField
            value={neighbourhood}
            onChange={(chosen) => onChoose({ neighbourhood: chosen, replace: false })}
          />
          {(holders > 0 || replace) && (
            <Checkbox
              label={t('replace', { count: holders })}
              description={t('replaceHint')}
              value={replace}
              onChange={(checked) => onChoose({ neighbourhood, replace: checked })}
            />
          )}
        </Column>
      </Card>
      <QueryState query={query}>{(page) => <Recipients {...page} />}</QueryState>
    </Page>
  );
}

export default function AdminLettersScreen({ navigation }) {
  const [choice, setChoice] = useState({ replace: false });
  const [made, setMade] = useState(null);

  // Those just printed hold unused passwords too, so a reprint goes on from where it stopped.
  function goOn() {
    const cursor = choice.replace ? made.nextCursor : null;
    setChoice({ ...choice, cursor, replace: Boolean(cursor) });
    setMade(null);
  }

  if (made) return <MadeLetters {...made} onDone={goOn} />;
  return <ChooseRecipients {...{ choice, navigation }} onChoose={setChoice} onMade={setMade} />;
}
