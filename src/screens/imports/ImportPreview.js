import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Busy from '../../components/Busy';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import ProgressBar from '../../components/ProgressBar';
import ReadingChoices from '../../forms/imports/ReadingChoices';
import { useImportPreview, useImportProgress } from '../../hooks/imports';
import { confirm } from '../../stores/confirm';
import { errorText } from '../../utils/i18n/errorText';
import ImportCounts from './ImportCounts';
import ImportProblems from './ImportProblems';
import { Changes, Closings, FirstRows } from './PlannedRows';
import RowList from './RowList';

function Progress() {
  const { t } = useTranslation('imports');
  const { done = 0, total = 0 } = useImportProgress() ?? {};
  const label = total > 0 ? t('storing', { done, total }) : t('sending');
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <ProgressBar value={done} max={total || 1} label={label} />
    </Column>
  );
}

// The server words what is wrong with a file, in the language that it was asked in.
const aboutTheFile = (error) => [400, 413].includes(error.status) && error.kind === 'refused';

function Failure({ error, onRetry }) {
  const { t } = useTranslation('imports');
  if (aboutTheFile(error)) return <Notice tone="fail">{error.message}</Notice>;
  const retry = <Button compact label={t('common:actions.retry')} onPress={onRetry} />;
  return (
    <Notice tone="fail" actions={retry}>
      {errorText(error)}
    </Notice>
  );
}

function UnknownPremises({ plan, create, onChange }) {
  const { t } = useTranslation('imports');
  if (plan.unknown.length === 0 && !(create && plan.created > 0)) return null;
  return (
    <>
      <Card>
        <Checkbox
          label={t('unknown.add')}
          description={t('unknown.why')}
          value={create}
          onChange={(ticked) => onChange({ create: ticked })}
        />
      </Card>
      <RowList
        title={t('unknown.title')}
        items={plan.unknown}
        linesOf={({ name, address }) => [name || '–', address]}
      />
    </>
  );
}

/** What the file would do, and the button that agrees to it. `storing` is the import's mutation. */
export default function ImportPreview({ title, file, choices, onChange, storing, onAnother }) {
  const { t } = useTranslation('imports');
  const preview = useImportPreview(file, choices);
  const { error, isFetching, refetch } = preview;
  const plan = error || isFetching ? undefined : preview.data;
  const reading = plan?.file ?? (isFetching ? undefined : error?.body?.file);
  const changeCount = plan ? plan.created + plan.updated + plan.closed : 0;

  // `isPending` shows only a moment later, and a second import would report that nothing changed.
  const isSent = useRef(false);

  function onError() {
    isSent.current = false;
    // The reply may have been lost after all was stored, which a new preview shows.
    refetch();
  }

  async function store() {
    const question = {
      title: t('closings.question', { count: plan.closed }),
      message: t('closings.note'),
      confirmLabel: t('closings.agree'),
    };
    if (plan.closed > 0 && !(await confirm(question))) return;
    if (isSent.current) return;
    isSent.current = true;
    // In the encoding that was previewed, which also spares finding it again.
    storing.mutate({ file, choices: { ...choices, encoding: plan.file.encoding } }, { onError });
  }

  const idle = plan && t(changeCount > 0 ? 'nothingStoredYet' : 'nothingToDo');
  const status = storing.isPending ? (
    <Progress />
  ) : (
    idle && <AppText variant="label">{idle}</AppText>
  );
  const footer = (
    <ActionBar status={status}>
      <Button
        variant="secondary"
        label={t('another')}
        disabled={storing.isPending}
        onPress={onAnother}
      />
      <Button
        label={t('store')}
        disabled={changeCount === 0}
        busy={storing.isPending}
        onPress={store}
      />
    </ActionBar>
  );

  return (
    <Page title={title} footer={footer}>
      <AppText variant="cardTitle" level={2}>
        {`${file.name} · ${t(choices.designated ? 'kinds.designations' : 'kinds.register')}`}
      </AppText>
      {storing.error && (
        <Notice tone="fail" title={errorText(storing.error)}>
          {t('afterFailure')}
        </Notice>
      )}
      {isFetching && <Busy label={t('readingFile')} />}
      {error && !isFetching && <Failure error={error} onRetry={refetch} />}
      {plan && (
        <>
          <ImportCounts result={plan} />
          {!choices.designated && plan.file.looksDesignated && (
            <Notice tone="attention">{t('looksDesignated')}</Notice>
          )}
          {choices.designated && !storing.isPending && (
            <UnknownPremises plan={plan} create={choices.create} onChange={onChange} />
          )}
          <Closings closings={plan.closings} />
          <ImportProblems result={plan} {...{ file, choices }} />
          <Changes changes={plan.changes} updated={plan.updated} />
          <FirstRows firstRows={plan.firstRows} />
        </>
      )}
      {reading && !storing.isPending && (
        <ReadingChoices file={reading} {...{ choices, onChange }} />
      )}
    </Page>
  );
}
