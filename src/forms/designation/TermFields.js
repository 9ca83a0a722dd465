import { useTranslation } from 'react-i18next';
import { NAME_LIMIT } from '../../../rules/limits.js';
import DateField from '../../components/DateField';
import FormField from '../../components/FormField';
import useFormat from '../../hooks/useFormat';

export const BLANK_TERM = { designatedFrom: '', validUntil: '', designationNo: '' };

/** A designation's days and number. `onType(name, value)` hears of each that the user changes. */
export default function TermFields({ control, hint, numberHint, optional, onType }) {
  const { t } = useTranslation('designation');
  const today = useFormat().today();
  const field = (name) => ({
    ...{ control, name, ns: 'designation' },
    label: t(`decision.${name}`),
    onChange: (value) => onType?.(name, value),
  });
  return (
    <>
      <FormField {...field('designatedFrom')} as={DateField} optional max={today} hint={hint} />
      <FormField {...field('validUntil')} as={DateField} optional={optional} />
      <FormField {...field('designationNo')} limit={NAME_LIMIT} hint={numberHint} />
    </>
  );
}
