import { useTranslation } from 'react-i18next';
import { CONSULTING_STATUSES, DESIGNATIONS } from '../../../rules/vocabulary.js';
import FilterChoice from '../../forms/FilterChoice';
import FilterDialog from '../../forms/FilterDialog';

const FILTERS = [
  { name: 'designation', label: 'designation:title', values: DESIGNATIONS },
  { name: 'consultingStatus', label: 'consulting', values: CONSULTING_STATUSES },
];

/** The filters among a route's params. A value that we do not know is no filter. */
export const filtersIn = (params) =>
  Object.fromEntries(
    FILTERS.map(({ name, values }) => [name, values.find((value) => value === params[name])]),
  );

export default function PremisesFilters({ filters, onChange }) {
  const { t } = useTranslation('premises');
  return (
    <FilterDialog inUse={Object.values(filters).filter(Boolean).length}>
      {FILTERS.map(({ name, label, values }) => (
        <FilterChoice
          key={name}
          label={t(label)}
          group={name}
          values={values}
          value={filters[name]}
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
    </FilterDialog>
  );
}
