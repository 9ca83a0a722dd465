import { useTranslation } from 'react-i18next';
import Page from '../components/Page';

export default function DesignationScreen() {
  const { t } = useTranslation();
  return <Page title={t('routes.Designation')} />;
}
