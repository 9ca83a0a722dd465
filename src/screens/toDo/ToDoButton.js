import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useToDo } from '../../hooks/toDo';

/** The operator's way to their list, while it awaits an entry for which `isAbout(entry, list)` holds. */
export default function ToDoButton({ isAbout, variant = 'secondary' }) {
  const { t } = useTranslation('toDo');
  const navigation = useNavigation();
  const list = useToDo().data;
  if (!list?.entries.some((entry) => entry.awaited && isAbout(entry, list))) return null;
  return (
    <Button
      icon="check-square"
      variant={variant}
      label={t('open')}
      onPress={() => navigation.navigate('ToDo')}
    />
  );
}
