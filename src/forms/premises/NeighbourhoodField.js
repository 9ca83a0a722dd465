import { useTranslation } from 'react-i18next';
import SelectField from '../../components/SelectField';
import { useNeighbourhoods } from '../../hooks/inCharge';

/** Chooses one of the government's neighbourhoods, or undefined for all. */
export default function NeighbourhoodField({ value, onChange, ...field }) {
  const { t } = useTranslation('premises');
  const known = useNeighbourhoods().data?.items.map(({ name }) => name) ?? [];
  const names = [...new Set([...known, value].filter(Boolean))];
  return (
    <SelectField
      label={t('detail.neighbourhood')}
      {...field}
      options={['', ...names].map((name) => ({ value: name, label: name || t('common:all') }))}
      value={value ?? ''}
      onChange={(name) => onChange(name || undefined)}
    />
  );
}
