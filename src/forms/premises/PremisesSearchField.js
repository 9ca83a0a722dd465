import { useTranslation } from 'react-i18next';
import SearchField from '../SearchField';

export default function PremisesSearchField(props) {
  const { t } = useTranslation('premises');
  return <SearchField label={t('search.label')} placeholder={t('search.placeholder')} {...props} />;
}
