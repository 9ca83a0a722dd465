import { useTranslation } from 'react-i18next';
import { CONSULTING_STATUSES, DESIGNATIONS } from '../../../rules/vocabulary.js';
import Checkbox from '../../components/Checkbox';
import FilterChoice from '../../forms/FilterChoice';
import FilterDialog from '../../forms/FilterDialog';
import NeighbourhoodField from '../../forms/premises/NeighbourhoodField';
import OfficerField from '../../forms/premises/OfficerField';
import { useUser } from '../../stores/session';

const FILTERS = [
  { name: 'designation', label: 'designation:title', values: DESIGNATIONS },
  { name: 'consultingStatus', label: 'consulting', values: CONSULTING_STATUSES },
];

const SWITCHES = ['closed', 'numberClaimed'];

/** The filters among a route's params. A value that we do not know is no filter. */
export const filtersIn = (params) => ({
  ...Object.fromEntries([
    ...FILTERS.map(({ name, values }) => [name, values.find((value) => value === params[name])]),
    ...SWITCHES.map((name) => [name, params[name] === 'true' ? 'true' : undefined]),
  ]),
  neighbourhood: params.neighbourhood || undefined,
  forOfficer: params.forOfficer || undefined,
  officerId: params.officerId || undefined,
});

export default function PremisesFilters({ filters, onChange }) {
  const { t } = useTranslation('premises');
  const user = useUser();
  return (
    <FilterDialog inUse={Object.values(filters).filter(Boolean).length}>
      <NeighbourhoodField
        value={filters.neighbourhood}
        onChange={(neighbourhood) => onChange({ neighbourhood })}
      />
      {!user.isConsultant && (
        <OfficerField
          withFormer
          label={t('detail.officerName')}
          none={t('common:all')}
          value={filters.officerId}
          onChange={(id) => onChange({ officerId: id || undefined })}
        />
      )}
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
      {!user.isConsultant && (
        <Checkbox
          asSwitch
          label={t('list.forOfficer')}
          value={filters.forOfficer}
          onChange={(isOn) => onChange({ forOfficer: isOn ? user.id : undefined })}
        />
      )}
      {SWITCHES.map((name) => (
        <Checkbox
          key={name}
          asSwitch
          label={t(`list.${name}`)}
          value={filters[name]}
          onChange={(isOn) => onChange({ [name]: isOn ? 'true' : undefined })}
        />
      ))}
    </FilterDialog>
  );
}
