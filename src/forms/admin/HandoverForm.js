import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { handoverSchema } from '../../../rules/premises/schemas.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import DateField from '../../components/DateField';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import useFormat from '../../hooks/useFormat';
import FormPage from '../FormPage';

export default function HandoverForm({ premises, ...page }) {
  const { t } = useTranslation('admin');
  const today = useFormat().today();
  const form = useForm({
    resolver: zodResolver(handoverSchema),
    defaultValues: { bizRegNo: '', name: premises.name, phone: '', handedOverOn: today },
  });
  const field = (name, label) => ({ control: form.control, ns: 'admin', name, label: t(label) });
  return (
    <FormPage {...page} form={form} ns="admin" saveLabel={t('handover.save')}>
      <Notice tone="attention" title={premises.name}>
        {t(premises.closedOn ? 'handover.effectClosed' : 'handover.effect')}
      </Notice>
      <Card>
        <Column gap="lg">
          <FormField
            {...field('bizRegNo', 'handover.bizRegNo')}
            hint={t('premises.bizRegNoHint')}
            inputMode="numeric"
          />
          <FormField {...field('name', 'premises.name')} />
          <FormField {...field('phone', 'premises.phone')} inputMode="tel" />
          <FormField {...field('handedOverOn', 'handover.day')} as={DateField} max={today} />
          <AppText variant="secondary">{t('handover.designation')}</AppText>
        </Column>
      </Card>
    </FormPage>
  );
}
