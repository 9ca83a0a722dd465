import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTE_LIMIT, PHOTOS_PER_ANSWER } from '../../../rules/limits.js';
import { typedCorrectBy } from '../../../rules/assessments/answerForm.js';
import Button from '../../components/Button';
import Checkbox from '../../components/Checkbox';
import DateField from '../../components/DateField';
import FormField from '../../components/FormField';
import { answerIn, useDraft } from '../../hooks/outbox';
import PhotoField from '../photos/PhotoField';
import useAnswerForm from './useAnswerForm';
import { useWizard } from './WizardContext';

function Photos({ label, photoIds, onChange }) {
  return (
    <PhotoField
      premisesId={useWizard().premisesId}
      photoIds={photoIds}
      onChange={(ids) => onChange({ photoIds: ids })}
      limit={PHOTOS_PER_ANSWER}
      label={label}
    />
  );
}

function Remedy({ itemCode, control, onChange }) {
  const { t } = useTranslation('assessments');
  const { id, firstDay } = useWizard();
  const onSite = useDraft(id, (draft) => answerIn(draft, itemCode)?.correctedOnSite);
  return (
    <>
      <Checkbox
        label={t('finding.onSite')}
        value={onSite}
        onChange={(correctedOnSite) => onChange({ correctedOnSite })}
      />
      {!onSite && (
        <FormField
          as={DateField}
          control={control}
          name="correctBy"
          ns="assessments"
          label={t('finding.correctBy')}
          min={firstDay}
          optional
          onChange={(text) => onChange(typedCorrectBy(text, firstDay))}
        />
      )}
    </>
  );
}

function Fields({ item, finding, wrong, onChange, onFocus, noteRef }) {
  const { t } = useTranslation('assessments');
  const { id, byOfficer } = useWizard();
  const answer = useDraft(id, (draft) => answerIn(draft, item.code));
  const { control } = useAnswerForm(item, answer, wrong);
  return (
    <>
      <FormField
        ref={noteRef}
        control={control}
        name="note"
        label={t(finding ? 'note.finding' : 'note.remark')}
        multiline
        limit={NOTE_LIMIT}
        onChange={(note) => onChange({ note })}
        onFocus={onFocus}
      />
      <Photos label={item.title} photoIds={answer?.photoIds} onChange={onChange} />
      {byOfficer && finding && (
        <Remedy itemCode={item.code} control={control} onChange={onChange} />
      )}
    </>
  );
}

function AddNote({ onPress }) {
  const { t } = useTranslation('assessments');
  return <Button label={t('note.add')} icon="edit-3" variant="quiet" compact onPress={onPress} />;
}

/**
 * An answer's note and photos and, for an officer's finding, what is to be done about it. They
 * unfold by themselves for a finding. `ref` gets `openNote()`.
 */
export default function Remarks({ item, finding, hasRemarks, wrong, onChange, ref }) {
  const noteInput = useRef(null);
  const [requests, setRequests] = useState(0);
  // Once written in, the note stays open even while it is empty.
  const [visited, setVisited] = useState(false);

  const openNote = () => setRequests((count) => count + 1);
  useImperativeHandle(ref, () => ({ openNote }));
  useLayoutEffect(() => {
    if (requests > 0) noteInput.current.focus();
  }, [requests]);

  if (!(finding || hasRemarks || visited || requests > 0)) return <AddNote onPress={openNote} />;
  return (
    <Fields
      {...{ item, finding, wrong, onChange }}
      noteRef={noteInput}
      onFocus={() => setVisited(true)}
    />
  );
}
