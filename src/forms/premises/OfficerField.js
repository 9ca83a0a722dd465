import { useTranslation } from 'react-i18next';
import SelectField from '../../components/SelectField';
import { useOfficers } from '../../hooks/inCharge';

/**
 * Chooses an officer's id, or '' for `none`. One who has left is offered only `withFormer`.
 * If one is `required`, there is no `none`, and no consultant is offered.
 */
export default function OfficerField({ value, none, withFormer, required, except, ...field }) {
  const { t } = useTranslation('premises');
  const officers = useOfficers().data?.items ?? [];
  const options = officers
    .filter(({ id, active }) => active || withFormer || id === value)
    .filter(({ id, isConsultant }) => id !== except && !(required && isConsultant))
    .map(({ id, displayName: name, active }) => ({
      value: id,
      label: active ? name : t('inCharge.former', { name }),
    }));
  return (
    <SelectField
      {...field}
      options={
        required ? options : [{ value: '', label: none ?? t('inCharge.nobody') }, ...options]
      }
      value={value ?? ''}
    />
  );
}
