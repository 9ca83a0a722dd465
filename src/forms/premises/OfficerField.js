import { useTranslation } from 'react-i18next';
import SelectField from '../../components/SelectField';
import { useOfficers } from '../../hooks/inCharge';

/** Chooses an officer's id, or '' for `none`. One who has left is offered only `withFormer`. */
export default function OfficerField({ value, none, withFormer, ...field }) {
  const { t } = useTranslation('premises');
  const officers = useOfficers().data?.items ?? [];
  const options = officers
    .filter(({ id, active }) => active || withFormer || id === value)
    .map(({ id, displayName: name, active }) => ({
      value: id,
      label: active ? name : t('inCharge.former', { name }),
    }));
  return (
    <SelectField
      {...field}
      options={[{ value: '', label: none ?? t('inCharge.nobody') }, ...options]}
      value={value ?? ''}
    />
  );
}
