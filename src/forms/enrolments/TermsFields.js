import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../../components/ChoiceGroup';
import FormField from '../../components/FormField';
import { useThisYear } from '../../hooks/enrolments';
import OfficerField from '../premises/OfficerField';

/** Who is in charge of an enrolment, and the year for which it counts. `year` is its present one. */
export default function TermsFields({ control, year }) {
  const { t } = useTranslation('enrolments');
  const thisYear = useThisYear();
  const years = [
    ...new Set([...(year ? [year, thisYear - 1] : []), thisYear, thisYear + 1]),
  ].sort();
  const field = { control, ns: 'enrolments' };
  return (
    <>
      <FormField
        {...field}
        as={OfficerField}
        name="officerId"
        withConsultants
        required
        label={t('fields.officer')}
      />
      <FormField
        {...field}
        as={ChoiceGroup}
        name="year"
        label={t('fields.year')}
        options={years.map((value) => ({ value, label: t('yearName', { year: value }) }))}
      />
    </>
  );
}
