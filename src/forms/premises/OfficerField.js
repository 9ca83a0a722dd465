import { useTranslation } from 'react-i18next';
import SelectField from '../../components/SelectField';
import { useOfficers } from '../../hooks/inCharge';

/**
 * Chooses an officer's id, or '' for `none`, unless one is `required`. One who has left is offered
 * only `withFormer`, and a consultant only `withConsultants`.
 */
export default function OfficerField({
  value,
  none,
  withFormer,
  withConsultants,
  required,
  except,
  ...field
}) {
  const { t } = useTranslation('premises');
  const officers = useOfficers().data?.items ?? [];
  const isOffered = ({ active, isConsultant }) =>
    (active || withFormer) && (!isConsultant || withConsultants);
  function nameOf({ displayName: name, active, isConsultant }) {
    if (!active) return t('inCharge.former', { name });
    return isConsultant ? t('inCharge.consultant', { name }) : name;
  }
  const options = officers
    .filter(({ id }) => id !== except)
    .filter((officer) => isOffered(officer) || officer.id === value)
    .map((officer) => ({ value: officer.id, label: nameOf(officer) }));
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
