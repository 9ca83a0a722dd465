import { useTranslation } from 'react-i18next';
import { isReadyToAssess } from '../../../rules/toDo/list.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import { useOpenDrafts, useOutbox } from '../../hooks/outbox';
import { useToDo } from '../../hooks/toDo';
import useFormat from '../../hooks/useFormat';
import { describeEntry } from '../../utils/i18n/toDo';
import OpenDrafts from '../outbox/OpenDrafts';
import AssessButton from '../toDo/AssessButton';
import EntryChips from '../toDo/EntryChips';
import ToDoButton from '../toDo/ToDoButton';

function Step({ title, children }) {
  return (
    <Card tone="action">
      <AppText variant="cardTitle" level={2}>
        {title}
      </AppText>
      {children}
    </Card>
  );
}

function FirstToDo({ awaited }) {
  const { t, i18n } = useTranslation('toDo');
  const format = useFormat();
  const [first] = awaited;
  const { title, note } = describeEntry(first, { t, format, language: i18n.language });
  return (
    <Step title={t('left', { count: awaited.length })}>
      <AppText bold numberOfLines={2}>
        {title}
      </AppText>
      {Boolean(note) && (
        <AppText variant="secondary" numberOfLines={2}>
          {note}
        </AppText>
      )}
      <EntryChips entry={first} />
      <ToDoButton isAbout={Boolean} variant="primary" />
    </Step>
  );
}

/** Home's one step: continue the open assessment, work on the list, assess again, or else start. */
export default function NextStep({ premisesId, hasNoReports }) {
  const { t } = useTranslation('home');
  const own = { kind: 'assessment', premisesId };
  const hasDraft = useOpenDrafts(own).length > 0;
  const hasWaiting = useOutbox(own).length > 0;
  const list = useToDo().data;
  const awaited = list?.entries.filter((entry) => entry.awaited) ?? [];

  if (hasDraft || awaited.length > 0) {
    return (
      <Column gap="sm">
        {hasDraft ? <OpenDrafts premisesId={premisesId} /> : <FirstToDo awaited={awaited} />}
        <AssessButton variant="quiet" />
      </Column>
    );
  }
  if (list && isReadyToAssess(list) && !hasWaiting) {
    return (
      <Step title={t('ready.title')}>
        <AppText tone="neutral">{t('ready.message', { total: list.outlook.total })}</AppText>
        <AssessButton again />
      </Step>
    );
  }
  // The card waits for the reports. Above the button, it would push it from under a finger.
  return (
    <Column>
      <AssessButton />
      {hasNoReports && !hasWaiting && (
        <Step title={t('first.title')}>
          <AppText tone="neutral">{t('first.message')}</AppText>
        </Step>
      )}
    </Column>
  );
}
