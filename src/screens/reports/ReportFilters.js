import { useTranslation } from 'react-i18next';
import { usableFilters } from '../../../rules/reports/schemas.js';
import { ASSESSMENT_TYPES, REPORT_VERDICTS } from '../../../rules/vocabulary.js';
import Checkbox from '../../components/Checkbox';
import Column from '../../components/Column';
import DateField from '../../components/DateField';
import PremisesPicker from '../../forms/premises/PremisesPicker';
import { usePremises } from '../../hooks/premises';
import FilterChoice from '../../forms/FilterChoice';

/** `onChange` takes the filters that changed. */
export default function ReportFilters({ filters, onChange }) {
  const { t } = useTranslation('reports');
  const usable = usableFilters(filters);
  const { premisesId, type, verdict, from, to, voided, openOnly } = usable;
  const premises = usePremises(premisesId);
  const setter = (name) => (value) => onChange({ [name]: value || undefined });
  const dayField = (name) => ({
    optional: true,
    label: t(`list.${name}`),
    value: filters[name] ?? '',
    onChange: setter(name),
    error: filters[name] && !usable[name] ? t('common:problems.invalidDate') : undefined,
  });

  return (
    <Column gap="lg">
      <PremisesPicker
        optional
        label={t('fields.premises')}
        value={(premisesId && premises.data) || null}
        onChange={(chosen) => onChange({ premisesId: chosen?.id })}
      />
      <FilterChoice
        label={t('fields.type')}
        group="assessmentType"
        values={ASSESSMENT_TYPES}
        value={type}
        onChange={setter('type')}
      />
      <FilterChoice
        label={t('verdict.title')}
        group="verdict"
        values={REPORT_VERDICTS}
        value={verdict}
        onChange={setter('verdict')}
      />
      <DateField {...dayField('from')} />
      <DateField {...dayField('to')} {...(to < from && { error: t('list.endBeforeStart') })} />
      <Checkbox
        asSwitch
        label={t('voids:include')}
        value={voided === 'true'}
        onChange={(on) => setter('voided')(on && 'true')}
      />
      <Checkbox
        asSwitch
        label={t('list.openOnly')}
        value={openOnly === 'true'}
        onChange={(on) => setter('openOnly')(on && 'true')}
      />
    </Column>
  );
}
