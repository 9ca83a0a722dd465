import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isStandardStep, STANDARD_STEPS } from '../../../rules/consulting/progress.js';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import TextField from '../../components/TextField';
import { stepText } from '../../utils/i18n/consulting';

const OWN_WORDS = 'own';

/** One of the standard steps, or the officer's own words. */
export default function StepField({ label, hint, value, onChange, ...textField }) {
  const { t } = useTranslation('consulting');
  // Kept while another choice is tried. Words that spell a step's code stay in the text field.
  const [words, setWords] = useState('');
  const isOwn = !isStandardStep(value) || value === words;
  const options = [
    ...STANDARD_STEPS.map((step) => ({ value: step, label: stepText(step, t) })),
    { value: OWN_WORDS, label: t('form.ownStep') },
  ];

  function type(text) {
    setWords(text);
    onChange(text);
  }

  function choose(choice) {
    if (choice === OWN_WORDS) return isOwn || onChange(words);
    if (isOwn) setWords(isStandardStep(value) ? '' : value);
    return onChange(choice);
  }

  return (
    <Column>
      <ChoiceGroup
        {...{ label, hint, options }}
        value={isOwn ? OWN_WORDS : value}
        onChange={choose}
      />
      {isOwn && (
        <TextField label={t('form.ownStepLabel')} value={value} onChange={type} {...textField} />
      )}
    </Column>
  );
}
