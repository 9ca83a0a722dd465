import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Busy from '../../components/Busy';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import useSessionForm from '../../forms/consulting/useSessionForm';
import ConsultingForm from '../../forms/consulting/ConsultingForm';
import { useDraft, useDraftActions, useDraftRevision, useDraftsReady } from '../../hooks/outbox';
import { usePreparingPhotos } from '../../hooks/photos';
import { confirm } from '../../stores/confirm';
import { hideToast, showToast } from '../../stores/toast';
import DraftNotice from '../outbox/DraftNotice';
import SaveStatus from '../outbox/SaveStatus';

// The texts are left out, so that typing redraws only its own field.
const outline = (entry) =>
  entry?.kind === 'consulting'
    ? {
        state: entry.state,
        premisesId: entry.content.premisesId,
        premisesName: entry.content.premisesName,
        amending: Boolean(entry.content.local?.amending),
      }
    : undefined;

const holdsNothing = (entry) =>
  entry?.kind === 'consulting' &&
  entry.state === 'draft' &&
  !entry.content.local?.touched &&
  !entry.refusal &&
  entry.copies.length === 0;

function Editor({ id, draft: { premisesId, premisesName, amending }, navigation }) {
  const { t } = useTranslation('consulting');
  const drafts = useDraftActions();
  const form = useSessionForm(id);
  const isPreparing = usePreparingPhotos();
  const toRecord = () => navigation[amending ? 'popTo' : 'replace']('ConsultingRecord', { id });

  const save = form.handleSubmit(
    () => {
      // It may still say that an earlier press saved nothing.
      hideToast();
      return drafts.send(id).then(toRecord);
    },
    () => showToast(t('form.checkFields'), 'fail'),
  );

  async function discard() {
    const question = { title: t('form.discardTitle'), message: t('form.discardBody') };
    if (!(await confirm({ ...question, confirmLabel: t('common:actions.discard'), danger: true })))
      return;
    if (amending) toRecord();
    else navigation.popTo('PremisesDetail', { id: premisesId });
    drafts.discard(id);
  }

  return (
    <Page
      title={t(amending ? 'form.amendTitle' : 'common:routes.ConsultingEdit')}
      footer={
        <ActionBar status={<SaveStatus id={id} />}>
          <Button
            variant="quiet"
            iconOnly
            icon="trash-2"
            label={t('form.discard')}
            onPress={discard}
          />
          <Button icon="send" label={t('common:actions.save')} busy={isPreparing} onPress={save} />
        </ActionBar>
      }
    >
      <DraftNotice id={id} />
      <Column gap="xs">
        <AppText variant="title" level={2}>
          {premisesName}
        </AppText>
        <AppText variant="secondary">{t(amending ? 'form.amendNotice' : 'form.private')}</AppText>
      </Column>
      <ConsultingForm
        form={form}
        premises={{ id: premisesId, name: premisesName }}
        amending={amending}
      />
    </Page>
  );
}

export default function ConsultingEditScreen({ route, navigation }) {
  const { id } = route.params;
  const { t } = useTranslation('consulting');
  const drafts = useDraftActions();
  const ready = useDraftsReady();
  const draft = useDraft(id, outline);
  const revision = useDraftRevision(id);

  // A form that was only looked at leaves no draft behind. A closing screen lingers while it slides
  // away, by which time another may have opened the same record.
  useEffect(() => {
    const reopens = (other) =>
      other.key !== route.key && other.name === route.name && other.params.id === id;
    return () => {
      const isReopened = navigation.getState()?.routes.some(reopens);
      if (!isReopened && holdsNothing(drafts.read(id))) drafts.discard(id);
    };
  }, [drafts, id, navigation, route.key, route.name]);

  if (draft?.state === 'draft') {
    return <Editor key={`${id} ${revision}`} id={id} draft={draft} navigation={navigation} />;
  }
  const toList = (
    <Button
      label={t('common:routes.ConsultingList')}
      onPress={() => navigation.navigate('ConsultingList')}
    />
  );
  return (
    <Page title={t('common:routes.ConsultingEdit')} narrow>
      {draft && <DraftNotice id={id} />}
      {!draft && !ready && <Busy />}
      {!draft && ready && (
        <EmptyState
          icon="edit-3"
          title={t('form.noDraft')}
          message={t('form.noDraftHint')}
          action={toList}
        />
      )}
    </Page>
  );
}
