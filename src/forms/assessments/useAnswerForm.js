import { answerFormValues } from '../../../rules/assessments/answerForm.js';
import useDraftForm from './useDraftForm';
import { useWizard } from './WizardContext';

/** The form of an item's typed fields. Only a card that shows one pays for it. */
export default function useAnswerForm(item, answer, wrong) {
  const schema = useWizard().reader.schemaFor(item.maxScore);
  return useDraftForm(schema, answerFormValues(item, answer), wrong);
}
