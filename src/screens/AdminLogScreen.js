import { useTranslation } from 'react-i18next';
import Page from '../components/Page';

export default function AdminLogScreen() {
  const { t } = useTranslation();
  return <Page title={t('routes.AdminLog')} />;
}
