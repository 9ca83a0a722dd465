import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isOfficial } from '../../../rules/accounts/roles.js';
import Button from '../../components/Button';
import { useUser } from '../../stores/session';

export default function SummaryButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isOfficial(useUser())) return null;
  return (
    <Button
      compact
      variant="secondary"
      icon="bar-chart-2"
      label={t('routes.Summary')}
      onPress={() => navigation.navigate('Summary')}
    />
  );
}
