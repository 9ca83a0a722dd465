import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newPremisesSchema, premisesProfileSchema } from '../../../rules/admin/schemas.js';
import { formatBizRegNo } from '../../../rules/text.js';
import Card from '../../components/Card';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import FormField from '../../components/FormField';
import FormPage from '../FormPage';

const BLANK = { name: '', bizRegNo: '', category: '', address: '', phone: '' };
const BLANK_WITH_ACCOUNT = { ...BLANK, designation: 'none', loginId: '' };

const profileOf = ({ name, bizRegNo, category, address, phone }) => ({
  ...{ name, category, address, phone },
  bizRegNo: formatBizRegNo(bizRegNo),
});

/** Creates a premises with its account, or with `premises` edits that profile. */
export default function PremisesForm({ premises, ...page }) {
  const { t } = useTranslation('admin');
  const form = useForm({
    resolver: zodResolver(premises ? premisesProfileSchema : newPremisesSchema),
    values: premises ? profileOf(premises) : BLANK_WITH_ACCOUNT,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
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
