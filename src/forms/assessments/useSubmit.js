import { useTranslation } from 'react-i18next';
import { attendeesFormSchema, withoutStaleMarks } from '../../../rules/assessments/answerForm.js';
import { signaturesOf } from '../../../rules/assessments/signatures.js';
import { confirm } from '../../stores/confirm';
import { useDraft, useDraftActions } from '../../hooks/outbox';
import { usePreparingPhotos } from '../../hooks/photos';
import { hideToast, showToast } from '../../stores/toast';
import { describeSignatures, signatureText } from '../../utils/i18n/reports/signatures';
import { useWizard } from './WizardContext';

function isReady(draft, reader) {
  if (draft?.state !== 'draft') return false;
  const { answers, attendees = '' } = draft.content;
  const { missing, problems } = reader.read(answers);
  return (
    missing.length + problems.size === 0 && attendeesFormSchema.safeParse({ attendees }).success
  );
}

export default function useSubmit() {
  const { t } = useTranslation('assessments');
  const { id, items, reader, byOfficer, onSubmitted } = useWizard();
  const drafts = useDraftActions();
  const ready = useDraft(id, (draft) => isReady(draft, reader));
  // A photo that is still being shrunk would be left out.
  const preparing = usePreparingPhotos();

  function finalAnswers() {
    const itemsByCode = new Map(items.map((item) => [item.code, item]));
    const { answers } = drafts.read(id).content;
    return answers.map((answer) => withoutStaleMarks(itemsByCode.get(answer.itemCode), answer));
  }

  function question(content) {
    if (!byOfficer) return { title: t('submit.title'), message: t('submit.final') };
    const signatures = describeSignatures(
      { ...content, ...signaturesOf({ ...content, id }, items) },
      t,
    );
    const signed = signatures.map((one) => `${one.label}: ${signatureText(one)}`).join('\n');
    return {
      title: t('submit.titleFor', { name: content.premisesName }),
      message: `${t('submit.finalForOfficer')}\n\n${signed}`,
    };
  }

  async function submit() {
    const revision = () => drafts.store.getState().revisions[id];
    const reviewed = revision();
    // What another device has added then shows before the question is answered.
    drafts.checkDrafts();
    // Submit takes the place of "Next", so a double tap must not be enough.
    const sure = await confirm({
      ...question(drafts.read(id).content),
      confirmLabel: t('submit.confirm'),
    });
    // A draft that has ended elsewhere has a notice of its own.
    if (!sure || drafts.read(id)?.state !== 'draft') return;
    // Another device may have changed the draft while the question was open.
    if (revision() !== reviewed || !isReady(drafts.read(id), reader)) {
      showToast(t('submit.changed'), 'fail');
      return;
    }
    // It may still say that an earlier press submitted nothing.
    hideToast();
    const stored = drafts.send(id, { answers: finalAnswers() });
    onSubmitted();
    await stored;
  }

  return { ready: ready && !preparing, submit };
}
