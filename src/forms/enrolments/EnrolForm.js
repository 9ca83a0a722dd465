import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { enrolFormSchema } from '../../../rules/enrolments/schemas.js';
import { ENROLLED_AT_ONCE } from '../../../rules/limits.js';
import { PROGRAMMES } from '../../../rules/vocabulary.js';
import Card from '../../components/Card';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import FormField from '../../components/FormField';
import { useThisYear } from '../../hooks/enrolments';
import { useUser } from '../../stores/session';
import FormPage from '../FormPage';
import PremisesChecklist from './PremisesChecklist';
import TermsFields from './TermsFields';

/** Enrols many premises in one programme. It may start with `premises` and a `programme` chosen. */
export default function EnrolForm({ premises, programme, ...page }) {
  const { t } = useTranslation('enrolments');
  const form = useForm({
    resolver: zodResolver(enrolFormSchema),
    defaultValues: { premises, programme, officerId: useUser().id, year: useThisYear() },
  });
  const field = { control: form.control, ns: 'enrolments' };
  return (
    <FormPage {...page} form={form} ns="enrolments" saveLabel={t('enrol.save')}>
      <Card>
        <Column gap="lg">
          <FormField
            {...field}
            as={ChoiceGroup}
            name="programme"
            stacked
            label={t('fields.programme')}
            options={PROGRAMMES.map((value) => ({ value, label: t(`common:programme.${value}`) }))}
          />
          <TermsFields control={form.control} />
        </Column>
      </Card>
      <Card>
        <FormField {...field} as={PremisesChecklist} name="premises" limit={ENROLLED_AT_ONCE} />
      </Card>
    </FormPage>
  );
}
