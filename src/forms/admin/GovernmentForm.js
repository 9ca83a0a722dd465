import { useTranslation } from 'react-i18next';
import { governmentSchema } from '../../../rules/admin/schemas.js';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Fact from '../../components/Fact';
import FormField from '../../components/FormField';
import FormPage from '../FormPage';
import useRecordForm, { labelledValues } from '../useRecordForm';

const valuesOf = ({ name, phone, address, timeZone }) => ({ name, phone, address, timeZone });

export default function GovernmentForm({ government, ...page }) {
  const { t } = useTranslation('admin');
  const form = useRecordForm({
    schema: governmentSchema,
    record: government,
    valuesOf,
    factsOf: labelledValues(valuesOf, (name) => t(`government.${name}`)),
  });
  const shared = { control: form.control, ns: 'admin' };

  return (
    <FormPage {...page} form={form} ns="admin" saveLabel={t('common:actions.save')}>
      <Card>
        <Column gap="lg">
          <FormField {...shared} name="name" label={t('government.name')} />
          <FormField
            {...shared}
            name="phone"
            label={t('government.phone')}
            hint={t('government.phoneHint')}
            inputMode="tel"
          />
          <FormField {...shared} name="address" label={t('government.address')} />
          <FormField
            {...shared}
            name="timeZone"
            label={t('government.timeZone')}
            hint={t('government.timeZoneHint')}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Fact
            label={t('government.level')}
            value={t(`common:governmentLevel.${government.level}`)}
          />
        </Column>
      </Card>
    </FormPage>
  );
}
