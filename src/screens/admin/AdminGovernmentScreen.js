import { useTranslation } from 'react-i18next';
import GovernmentForm from '../../forms/admin/GovernmentForm';
import { useEditGovernment, useGovernment } from '../../hooks/admin';
import WhenLoaded from '../../forms/WhenLoaded';

export default function AdminGovernmentScreen({ navigation }) {
  const { t } = useTranslation('admin');
  const edit = useEditGovernment();
  const title = t('common:routes.AdminGovernment');

  const leave = () => navigation.goBack();

  return (
    <WhenLoaded title={title} query={useGovernment()}>
      {(government) => (
        <GovernmentForm {...{ title, government }} save={edit.mutateAsync} onSaved={leave} />
      )}
    </WhenLoaded>
  );
}
