import { useTranslation } from 'react-i18next';
import { titleOf } from '../../../rules/accounts/roles.js';
import { newOfficerSchema, officerSchema } from '../../../rules/admin/schemas.js';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import Column from '../../components/Column';
import Fact from '../../components/Fact';
import FormField from '../../components/FormField';
import FormPage from '../FormPage';
import useRecordForm from '../useRecordForm';

const BLANK = { displayName: '', loginId: '', isAdmin: false, isConsultant: false };

const valuesOf = ({ displayName, loginId, isAdmin, isConsultant } = BLANK) => ({
  displayName,
  loginId,
  isAdmin,
  isConsultant,
});

/** Edits `officer`, or with none makes an account. */
export default function OfficerForm({ officer, ...page }) {
  const { t } = useTranslation('admin');
  const form = useRecordForm({
    schema: officer ? officerSchema : newOfficerSchema,
    record: officer,
    valuesOf,
    factsOf: (account) => ({
      [t('officer.displayName')]: account.displayName,
      [t('accounts:settings.role')]: t(`common:role.${titleOf(account)}`),
    }),
  });
  const field = (name) => ({ control: form.control, ns: 'admin', name });
  // No account is both.
  const clears = (other) => (isOn) => isOn && form.setValue(other, false, { shouldDirty: true });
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
            onChange={clears('isConsultant')}
          />
          <FormField
            {...field('isConsultant')}
            as={Checkbox}
            label={t('common:role.consultant')}
            description={t('officer.isConsultantHint')}
            onChange={clears('isAdmin')}
          />
        </Column>
      </Card>
    </FormPage>
  );
}
