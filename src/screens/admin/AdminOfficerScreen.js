import { useTranslation } from 'react-i18next';
import OfficerForm from '../../forms/admin/OfficerForm';
import { useCreateOfficer } from '../../hooks/admin';
import IssuedAccountPage from './IssuedAccountPage';

export default function AdminOfficerScreen() {
  const { t } = useTranslation();
  const create = useCreateOfficer();
  if (create.data) return <IssuedAccountPage issued={create.data} onAnother={create.reset} />;
  return <OfficerForm title={t('routes.AdminOfficer')} save={create.mutateAsync} />;
}
