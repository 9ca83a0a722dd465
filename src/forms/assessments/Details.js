import { useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { answerFormValues } from '../../../rules/assessments/answerForm.js';
import { NOTE_LIMIT, PHOTOS_PER_ANSWER } from '../../../rules/limits.js';
import Checkbox from '../../components/Checkbox';
import FormField from '../../components/FormField';
import { answerIn, useDraft } from '../../hooks/outbox';
import PhotoField from '../photos/PhotoField';
import { DueDate, UsualFindings } from './FindingShortcuts';
import ScoreField from './ScoreField';
import useDraftForm from './useDraftForm';
import { useWizard } from './WizardContext';

// The room that is left is shown once it begins to matter.
const COUNTED_FROM = NOTE_LIMIT * 0.8;
const SHORT_NOTE_HEIGHT = 66;

/** What goes with an answer: its exact score, note and photos, and an officer's due date. */
export default function Details({ item, isFinding, wrong, focus, onChange, onDone }) {
  const { id, t, premisesId, byOfficer, reader } = useWizard();
  const answer = useDraft(id, (draft) => answerIn(draft, item.code));
  const { score, photoIds, correctBy, correctedOnSite } = answer ?? {};
  const schema = reader.schemaFor(item.maxScore);
  const values = answerFormValues(item, answer);
  const { control, setValue } = useDraftForm(schema, values, wrong);

  const scoreInput = useRef(null);
  const noteInput = useRef(null);
  useLayoutEffect(() => {
    if (focus) (focus.field === 'score' ? scoreInput : noteInput).current.focus();
  }, [focus]);

  const takesRemedy = byOfficer && isFinding;
  const isLong = answer?.note?.length > COUNTED_FROM;
  const noteLabel = t(isFinding ? 'note.finding' : 'note.remark');
  const onSite = takesRemedy && (
    <Checkbox
      label={t('finding.onSite')}
      value={correctedOnSite}
      onChange={(isCorrected) => onChange({ correctedOnSite: isCorrected })}
    />
  );
  return (
    <>
      {item.area === 'general' && (
        <ScoreField
          ref={scoreInput}
          {...{ item, score, control, setValue, onChange }}
          onDone={wrong ? undefined : onDone}
        />
      )}
      {takesRemedy && <UsualFindings item={item} onChange={onChange} />}
      <FormField
        ref={noteInput}
        control={control}
        name="note"
        label={noteLabel}
        hideLabel={byOfficer}
        placeholder={byOfficer ? noteLabel : undefined}
        inputStyle={byOfficer && styles.shortNote}
        multiline
        limit={isLong ? NOTE_LIMIT : undefined}
        onChange={(note) => onChange({ note })}
      />
      {takesRemedy && !correctedOnSite && (
        <DueDate
          {...{ control, correctBy, onChange }}
          isMistyped={values.correctBy !== '' && wrong}
        />
      )}
      <PhotoField
        premisesId={premisesId}
        photoIds={photoIds}
        onChange={(ids) => onChange({ photoIds: ids })}
        limit={PHOTOS_PER_ANSWER}
        label={item.title}
        compact={byOfficer}
        aside={onSite}
      />
    </>
  );
}

const styles = StyleSheet.create({
  shortNote: { minHeight: SHORT_NOTE_HEIGHT },
});
