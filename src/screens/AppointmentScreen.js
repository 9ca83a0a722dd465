import { useTranslation } from 'react-i18next';
import Page from '../components/Page';

export default function AppointmentScreen() {
  const { t } = useTranslation();
  return <Page title={t('routes.Appointment')} />;
}
