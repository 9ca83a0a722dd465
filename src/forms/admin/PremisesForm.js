import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isDesignated } from '../../../rules/designation/decisions.js';
import { newPremisesSchema, profileFormSchema } from '../../../rules/premises/schemas.js';
import { formatBizRegNo } from '../../../rules/text.js';
import Card from '../../components/Card';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import FormField from '../../components/FormField';
import FormPage from '../FormPage';
import TermFields, { BLANK_TERM } from '../designation/TermFields';
import OfficerField from '../premises/OfficerField';
import useRecordForm, { labelledValues } from '../useRecordForm';

const TYPED = ['name', 'category', 'address', 'phone', 'licenceNo', 'neighbourhood'];

const typedOf = (premises) => ({
  ...Object.fromEntries(TYPED.map((name) => [name, premises[name] ?? ''])),
  bizRegNo: formatBizRegNo(premises.bizRegNo),
});
const profileOf = (premises) => ({ ...typedOf(premises), officerId: premises.officerId ?? '' });
const inWords = (premises) => ({ ...typedOf(premises), officerId: premises.officerName ?? '' });

const BLANK_WITH_ACCOUNT = { ...profileOf({}), designation: 'none', ...BLANK_TERM, loginId: '' };

/** Creates a premises with its account, or with `premises` edits that profile. */
export default function PremisesForm({ premises, ...page }) {
  const { t } = useTranslation('admin');
  const form = useRecordForm({
    schema: premises ? profileFormSchema(premises) : newPremisesSchema,
    record: premises,
    valuesOf: (stored) => (stored ? profileOf(stored) : BLANK_WITH_ACCOUNT),
    factsOf: labelledValues(inWords, (name) => t(`premises.${name}`)),
  });
  const designation = useWatch({ control: form.control, name: 'designation' });
  const field = (name) => ({
    control: form.control,
    ns: 'admin',
    name,
    label: t(`premises.${name}`),
  });

  // An error in a field that is out of view would hold up the form unseen.
  function dropHiddenTerm(chosen) {
    if (chosen === 'none') Object.keys(BLANK_TERM).forEach((name) => form.setValue(name, ''));
  }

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
          <FormField {...field('licenceNo')} autoCapitalize="none" autoCorrect={false} />
          <FormField {...field('neighbourhood')} hint={t('premises.neighbourhoodHint')} />
          <FormField
            {...field('officerId')}
            as={OfficerField}
            none={premises ? undefined : t('premises.neighbourhoodsOfficer')}
          />
          {!premises && (
            <>
              <FormField
                {...field('designation')}
                as={ChoiceGroup}
                onChange={dropHiddenTerm}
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
