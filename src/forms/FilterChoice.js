import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../components/ChoiceGroup';

/** Chooses one of `values`, which the common texts word under `group`, or undefined for all. */
export default function FilterChoice({ label, group, values, value = '', onChange }) {
  const { t } = useTranslation();
  const options = values.map((each) => ({ value: each, label: t(`${group}.${each}`) }));
  return (
    <ChoiceGroup
      label={label}
      options={[{ value: '', label: t('all') }, ...options]}
      value={value}
      onChange={(chosen) => onChange(chosen || undefined)}
    />
  );
}
