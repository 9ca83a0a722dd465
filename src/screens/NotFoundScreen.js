import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Page from '../components/Page';

export default function NotFoundScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Page narrow title={t('routes.NotFound')}>
      <EmptyState
        icon="search"
        message={t('query.notFoundHelp')}
        action={<Button label={t('navigation.toHome')} onPress={navigation.popToTop} />}
      />
    </Page>
  );
}
