import { useTranslation } from 'react-i18next';
import TextField from '../components/TextField';

export default function PremisesSearchField(props) {
  const { t } = useTranslation('premises');
  return (
    <TextField
      label={t('search.label')}
      hideLabel
      placeholder={t('search.placeholder')}
      icon="search"
      inputMode="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
