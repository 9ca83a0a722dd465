import { useTranslation } from 'react-i18next';
import { isOfficial } from '../../../rules/accounts/roles.js';
import { CHASE_LISTS } from '../../../rules/chasing/lists.js';
import { LANGUAGES } from '../../../rules/vocabulary.js';
import AppText from '../../components/AppText';
import Checkbox from '../../components/Checkbox';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import PillTabs from '../../components/PillTabs';
import LetterLanguage from '../../forms/letters/LetterLanguage';
import { useChaseCounts, useChaseList } from '../../hooks/chasing';
import { useUser } from '../../stores/session';
import ChaseRow from './ChaseRow';

const oneOf = (choices, asked, otherwise) => (choices.includes(asked) ? asked : otherwise);

export default function ChaseScreen({ route: { params = {} }, navigation }) {
  const { t, i18n } = useTranslation('chasing');
  const user = useUser();
  const list = oneOf(CHASE_LISTS, params.list, CHASE_LISTS[0]);
  const language = oneOf(LANGUAGES, params.language, i18n.language);
  const forOfficer = params.whose === 'mine' ? user.id : undefined;
  const counts = useChaseCounts(forOfficer).data;
  const query = useChaseList(list, forOfficer);
  const tabs = CHASE_LISTS.map((value) => ({
    value,
    label: t(`lists.${value}`),
    detail: counts ? counts[value].toLocaleString(i18n.language) : '…',
  }));

  const header = (
    <>
      <PillTabs
        label={t('common:routes.Chase')}
        {...{ tabs, value: list }}
        onChange={(chosen) => navigation.setParams({ list: chosen })}
      />
      <AppText variant="secondary">{t(`about.${list}`)}</AppText>
      {isOfficial(user) && (
        <Checkbox
          asSwitch
          label={t('mine')}
          value={Boolean(forOfficer)}
          onChange={(isMine) => navigation.setParams({ whose: isMine ? 'mine' : undefined })}
        />
      )}
      <LetterLanguage
        label={t('language')}
        value={language}
        onChange={(chosen) => navigation.setParams({ language: chosen })}
      />
    </>
  );

  return (
    <Page title={t('common:routes.Chase')} narrow scroll={false}>
      <PagedList
        {...{ query, header }}
        renderItem={({ item }) => <ChaseRow key={list} row={item} {...{ list, language }} />}
        empty={<EmptyState icon="check-circle" title={t('empty')} />}
      />
    </Page>
  );
}
