import { useTranslation } from 'react-i18next';
import { usualPeriods } from '../../../rules/summary/periods.js';
import { endsBeforeStart, SUMMARY_FILTERS } from '../../../rules/summary/schemas.js';
import { ASSESSMENT_TYPES } from '../../../rules/vocabulary.js';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import DateField from '../../components/DateField';
import SelectField from '../../components/SelectField';
import { useCategories } from '../../hooks/summary';
import useFormat from '../../hooks/useFormat';
import FilterChoice from '../FilterChoice';
import NeighbourhoodField from '../premises/NeighbourhoodField';

function CategoryField({ value = '', onChange }) {
  const { t } = useTranslation('premises');
  const names = new Set(['', ...(useCategories().data?.items ?? []), value]);
  return (
    <SelectField
      label={t('detail.category')}
      options={[...names].map((name) => ({ value: name, label: name || t('common:all') }))}
      {...{ value, onChange }}
    />
  );
}

/** `filters` are those in force, `typed` may hold half a date, and `onChange` takes what changed. */
export default function SummaryFilters({ filters, typed, onChange }) {
  const { t } = useTranslation('summary');
  const periods = usualPeriods(useFormat().today());
  const isChosen = ({ from, to }) => from === filters.from && to === filters.to;
  const narrowing = (name) => ({
    value: filters[name],
    onChange: (value) => onChange({ [name]: value || undefined }),
  });
  const dayField = (name) => ({
    label: t(`reports:list.${name}`),
    value: typed[name] ?? filters[name],
    onChange: (day) => onChange({ [name]: day }),
    error: SUMMARY_FILTERS[name].safeParse(typed[name]).error && t('common:problems.invalidDate'),
  });

  return (
    <Column gap="lg">
      <ChoiceGroup
        label={t('period.title')}
        options={Object.keys(periods).map((name) => ({ value: name, label: t(`period.${name}`) }))}
        value={Object.keys(periods).find((name) => isChosen(periods[name]))}
        onChange={(name) => onChange(periods[name])}
      />
      <DateField {...dayField('from')} />
      <DateField
        {...dayField('to')}
        {...(endsBeforeStart(filters) && { error: t('reports:list.endBeforeStart') })}
      />
      <NeighbourhoodField {...narrowing('neighbourhood')} />
      <CategoryField {...narrowing('category')} />
      <FilterChoice
        label={t('reports:fields.type')}
        group="assessmentType"
        values={ASSESSMENT_TYPES}
        {...narrowing('type')}
      />
    </Column>
  );
}
