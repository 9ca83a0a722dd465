import OfficerForm from '../forms/admin/OfficerForm';
import { useCreateOfficer } from '../hooks/useAdmin';
import useTranslation from '../utils/useTranslation';
import IssuedAccountPage from './sections/IssuedAccountPage';

export default function AdminOfficerScreen() {
  const { t } = useTranslation();
  const create = useCreateOfficer();
  if (create.data) return <IssuedAccountPage issued={create.data} onAnother={create.reset} />;
  return <OfficerForm title={t('routes.AdminOfficer')} save={create.mutateAsync} />;
}
