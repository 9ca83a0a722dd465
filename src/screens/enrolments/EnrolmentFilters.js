import { useTranslation } from 'react-i18next';
import { ENDED_STATUSES, STEP_FILTERS } from '../../../rules/enrolments/standing.js';
import { STALLED_AFTER_DAYS } from '../../../rules/limits.js';
import { PROGRAMMES } from '../../../rules/vocabulary.js';
import Checkbox from '../../components/Checkbox';
import FilterChoice from '../../forms/FilterChoice';
import FilterDialog from '../../forms/FilterDialog';
import OfficerField from '../../forms/premises/OfficerField';
import { useThisYear } from '../../hooks/enrolments';
import ChoiceGroup from '../../components/ChoiceGroup';
import { useUser } from '../../stores/session';

const YEARS_OFFERED = [1, 0, -1, -2];

const among = (values, value) => values.find((one) => one === value);

/** The filters among a route's params that suit this tab. A value that we do not know is no filter. */
export const filtersIn = (params, tab) => ({
  programme: among(PROGRAMMES, params.programme),
  ...(tab !== 'applied' && {
    officerId: params.officerId || undefined,
    year: /^2\d{3}$/.test(params.year) ? String(params.year) : undefined,
  }),
  ...(tab === 'enrolled' && {
    step: among(STEP_FILTERS, params.step),
    stalled: among(['true'], params.stalled),
  }),
  ...(tab === 'ended' && { status: among(ENDED_STATUSES, params.status) }),
});

function YearChoice({ value = '', onChange }) {
  const { t } = useTranslation('enrolments');
  const thisYear = useThisYear();
  const years = new Set(['', ...YEARS_OFFERED.map((offset) => String(thisYear + offset)), value]);
  return (
    <ChoiceGroup
      label={t('fields.year')}
      options={[...years].map((year) => ({
        value: year,
        label: t(year ? 'yearName' : 'common:all', { year }),
      }))}
      value={value}
      onChange={(year) => onChange(year || undefined)}
    />
  );
}

export default function EnrolmentFilters({ filters, onChange }) {
  const { t } = useTranslation('enrolments');
  const { isConsultant } = useUser();
  const field = (name, label = name) => ({
    label: t(`fields.${label}`),
    value: filters[name],
    onChange: (value) => onChange({ [name]: value || undefined }),
  });
  return (
    <FilterDialog inUse={Object.values(filters).filter(Boolean).length}>
      {'status' in filters && (
        <FilterChoice {...field('status')} group="enrolments:status" values={ENDED_STATUSES} />
      )}
      <FilterChoice {...field('programme')} group="programme" values={PROGRAMMES} />
      {'officerId' in filters && !isConsultant && (
        <OfficerField
          {...field('officerId', 'officer')}
          none={t('common:all')}
          withFormer
          withConsultants
        />
      )}
      {'step' in filters && (
        <FilterChoice {...field('step')} group="enrolments:steps" values={STEP_FILTERS} />
      )}
      {'year' in filters && <YearChoice {...field('year')} />}
      {'stalled' in filters && (
        <Checkbox
          asSwitch
          label={t('stalled', { days: STALLED_AFTER_DAYS })}
          value={filters.stalled}
          onChange={(isOn) => onChange({ stalled: isOn ? 'true' : undefined })}
        />
      )}
    </FilterDialog>
  );
}
