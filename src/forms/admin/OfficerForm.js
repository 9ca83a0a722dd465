import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newOfficerSchema } from '../../../rules/admin/schemas.js';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import Column from '../../components/Column';
import FormField from '../../components/FormField';
import FormPage from '../FormPage';

export default function OfficerForm(page) {
  const { t } = useTranslation('admin');
  const form = useForm({
    resolver: zodResolver(newOfficerSchema),
    defaultValues: { displayName: '', loginId: '', isAdmin: false },
  });
  const field = (name) => ({ control: form.control, ns: 'admin', name });

  return (
    <FormPage {...page} form={form} ns="admin" saveLabel={t('officer.create')}>
      <Card>
        <Column gap="lg">
          <FormField {...field('displayName')} label={t('officer.displayName')} />
          <FormField
            {...field('loginId')}
            label={t('loginId')}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormField
            {...field('isAdmin')}
            as={Checkbox}
            label={t('common:role.admin')}
            description={t('officer.isAdminHint')}
          />
        </Column>
      </Card>
    </FormPage>
  );
}
