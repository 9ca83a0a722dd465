import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IMPORT_MEGABYTE_LIMIT, IMPORT_ROW_LIMIT } from '../../../rules/imports/limits.js';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import Column from '../../components/Column';
import { SaveButton } from '../../components/DocumentButtons';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { useDashboard } from '../../hooks/dashboard';
import { fetchBlankWorkbook, useImport } from '../../hooks/imports';
import newId from '../../platform/newId';
import pickFile from '../../platform/pickFile';
import ImportCounts from './ImportCounts';
import ImportPreview from './ImportPreview';
import ImportProblems from './ImportProblems';

const LIMITS = { rows: IMPORT_ROW_LIMIT, megabytes: IMPORT_MEGABYTE_LIMIT };

function ChooseFile({ title, onChosen }) {
  const { t, i18n } = useTranslation('imports');
  const [designated, setDesignated] = useState(false);
  const [problem, setProblem] = useState(null);
  const startsEmpty = useDashboard().data?.premisesCount === 0;

  async function open() {
    const picked = await pickFile();
    if (!picked) return;
    if (picked.size > IMPORT_MEGABYTE_LIMIT * 1024 * 1024) return setProblem('tooLarge');
    const file = { id: newId(), name: picked.name, bytes: await picked.read() };
    onChosen({ file, choices: { designated, create: !designated || startsEmpty } });
  }
  const choose = () => open().catch(() => setProblem('notOpened'));

  const fetchBlank = () =>
    fetchBlankWorkbook(t('blank.fileName'), { designated, language: i18n.language });

  const footer = (
    <ActionBar>
      <Button icon="upload" label={t('choose')} onPress={choose} />
    </ActionBar>
  );
  return (
    <Page title={title} narrow footer={footer}>
      {problem && <Notice tone="fail">{t(problem, LIMITS)}</Notice>}
      <Card>
        <Column>
          <AppText>{t('about')}</AppText>
          <AppText>{t('aboutAgain')}</AppText>
          <AppText variant="secondary">{t('limits', LIMITS)}</AppText>
        </Column>
      </Card>
      <Card>
        <Checkbox
          label={t('designated')}
          description={t('designatedHint')}
          value={designated}
          onChange={setDesignated}
        />
      </Card>
      <SaveButton label={t('blank.download')} file={fetchBlank} />
    </Page>
  );
}

function Imported({ title, result, file, choices, onAnother, navigation }) {
  const { t } = useTranslation('imports');
  const toLetters = (
    <Button
      compact
      variant="secondary"
      icon="mail"
      label={t('common:routes.AdminLetters')}
      onPress={() => navigation.navigate('AdminLetters')}
    />
  );
  const footer = (
    <ActionBar>
      <Button variant="secondary" label={t('done.another')} onPress={onAnother} />
      <Button label={t('done.list')} onPress={() => navigation.navigate('PremisesList')} />
    </ActionBar>
  );
  return (
    <Page title={title} narrow footer={footer}>
      <ImportCounts result={result} stored />
      {result.created > 0 && <Notice actions={toLetters}>{t('done.letters')}</Notice>}
      <ImportProblems {...{ result, file, choices }} />
    </Page>
  );
}

export default function AdminImportScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const title = t('routes.AdminImport');
  const [chosen, setChosen] = useState(null);
  const storing = useImport();
  if (!chosen) return <ChooseFile title={title} onChosen={setChosen} />;

  function onAnother() {
    storing.reset();
    setChosen(null);
  }
  const choices = { ...chosen.choices, language: i18n.language };
  const page = { title, file: chosen.file, choices, onAnother };
  if (storing.data) return <Imported {...page} result={storing.data} navigation={navigation} />;

  const onChange = (changed) => setChosen({ ...chosen, choices: { ...choices, ...changed } });
  return <ImportPreview {...page} storing={storing} onChange={onChange} />;
}
