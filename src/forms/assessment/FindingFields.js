import { useTranslation } from 'react-i18next';
import { fallsShort } from '../../../rules/answers.js';
import { NOTE_LIMIT, PHOTOS_PER_ANSWER } from '../../../rules/limits.js';
import { typedCorrectBy } from '../../../rules/schemas/answerForm.js';
import Checkbox from '../../components/Checkbox';
import DateField from '../../components/DateField';
import FormField from '../../components/FormField';
import PhotoField from '../PhotoField';
import { useWizard } from './WizardContext';

const NO_PHOTOS = [];

/** The note and photos of an answer and, for an officer's finding, what is to be done about it. */
export default function FindingFields({ item, answer, control, onChange, onNoteFocus, noteRef }) {
  const { t } = useTranslation('wizard');
  const { premisesId, byOfficer, firstDay } = useWizard();
  const finding = fallsShort(item, answer);
  return (
    <>
      <FormField
        control={control}
        name="note"
        ref={noteRef}
        label={t(finding ? 'note.finding' : 'note.remark')}
        multiline
        limit={NOTE_LIMIT}
        onChange={(note) => onChange({ note })}
        onFocus={onNoteFocus}
      />
      <PhotoField
        premisesId={premisesId}
        photoIds={answer?.photoIds ?? NO_PHOTOS}
        onChange={(photoIds) => onChange({ photoIds })}
        limit={PHOTOS_PER_ANSWER}
        label={item.title}
      />
      {byOfficer && finding && (
        <Checkbox
          label={t('finding.onSite')}
          value={Boolean(answer.correctedOnSite)}
          onChange={(correctedOnSite) => onChange({ correctedOnSite })}
        />
      )}
      {byOfficer && finding && !answer.correctedOnSite && (
        <FormField
          as={DateField}
          control={control}
          name="correctBy"
          ns="wizard"
          label={t('finding.correctBy')}
          min={firstDay}
          optional
          onChange={(text) => onChange(typedCorrectBy(text, firstDay))}
        />
      )}
    </>
  );
}
