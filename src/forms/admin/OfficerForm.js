import { useTranslation } from 'react-i18next';
import { newOfficerSchema, officerSchema } from '../../../rules/admin/schemas.js';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import Column from '../../components/Column';
import Fact from '../../components/Fact';
import FormField from '../../components/FormField';
import FormPage from '../FormPage';
import useRecordForm from '../useRecordForm';

const BLANK = { displayName: '', loginId: '', isAdmin: false };

const valuesOf = ({ displayName, loginId, isAdmin } = BLANK) => ({ displayName, loginId, isAdmin });

/** Edits `officer`, or with none makes an account. */
export default function OfficerForm({ officer, ...page }) {
  const { t } = useTranslation('admin');
  const form = useRecordForm({
    schema: officer ? officerSchema : newOfficerSchema,
    record: officer,
    valuesOf,
    factsOf: ({ displayName, isAdmin }) => ({
      [t('officer.displayName')]: displayName,
      [t('accounts:settings.role')]: t(`common:role.${isAdmin ? 'admin' : 'officer'}`),
    }),
  });
  const field = (name) => ({ control: form.control, ns: 'admin', name });
  const saveLabel = t(officer ? 'common:actions.save' : 'officer.create');

  return (
    <FormPage {...page} form={form} ns="admin" saveLabel={saveLabel}>
      <Card>
        <Column gap="lg">
          <FormField {...field('displayName')} label={t('officer.displayName')} />
          {officer ? (
            <Fact label={t('loginId')} value={officer.loginId} />
          ) : (
            <FormField
              {...field('loginId')}
              label={t('loginId')}
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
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
