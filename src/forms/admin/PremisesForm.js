import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newPremisesSchema, premisesProfileSchema } from '../../../rules/admin/schemas.js';
import { isDesignated } from '../../../rules/designation/decisions.js';
import { formatBizRegNo } from '../../../rules/text.js';
import Card from '../../components/Card';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import FormField from '../../components/FormField';
import FormPage from '../FormPage';
import TermFields, { BLANK_TERM } from '../designation/TermFields';
import useRecordForm, { labelledValues } from '../useRecordForm';

const BLANK = { name: '', bizRegNo: '', category: '', address: '', phone: '' };
const BLANK_WITH_ACCOUNT = { ...BLANK, designation: 'none', ...BLANK_TERM, loginId: '' };

const profileOf = ({ name, bizRegNo, category, address, phone }) => ({
  ...{ name, category, address, phone },
  bizRegNo: formatBizRegNo(bizRegNo),
});

/** Creates a premises with its account, or with `premises` edits that profile. */
export default function PremisesForm({ premises, ...page }) {
  const { t } = useTranslation('admin');
  const form = useRecordForm({
    schema: premises ? premisesProfileSchema : newPremisesSchema,
    record: premises,
    valuesOf: (stored) => (stored ? profileOf(stored) : BLANK_WITH_ACCOUNT),
    factsOf: labelledValues(profileOf, (name) => t(`premises.${name}`)),
  });
  const designation = useWatch({ control: form.control, name: 'designation' });
  const field = (name) => ({
    control: form.control,
    ns: 'admin',
    name,
    label: t(`premises.${name}`),
  });

  return (
    <FormPage
      {...page}
      form={form}
      ns="admin"
      saveLabel={t(premises ? 'common:actions.save' : 'premises.create')}
    >
      <Card>
        <Column gap="lg">
          <FormField {...field('name')} />
          <FormField {...field('bizRegNo')} hint={t('premises.bizRegNoHint')} inputMode="numeric" />
          <FormField {...field('category')} hint={t('premises.categoryHint')} />
          <FormField {...field('address')} />
          <FormField {...field('phone')} inputMode="tel" />
          {!premises && (
            <>
              <FormField
                {...field('designation')}
                as={ChoiceGroup}
                options={['none', 'designated'].map((value) => ({
                  value,
                  label: t(`common:designation.${value}`),
                }))}
              />
              {isDesignated({ designation }) && (
                <TermFields
                  control={form.control}
                  hint={t('designation:decision.ifKnown')}
                  optional
                />
              )}
              <FormField
                {...field('loginId')}
                hint={t('premises.loginIdHint')}
                autoCapitalize="none"
                autoCorrect={false}
              />
            </>
          )}
        </Column>
      </Card>
    </FormPage>
  );
}
