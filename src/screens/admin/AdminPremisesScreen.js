import { useTranslation } from 'react-i18next';
import PremisesForm from '../../forms/admin/PremisesForm';
import { useCreatePremises, useEditPremises } from '../../hooks/admin';
import { usePremises } from '../../hooks/premises';
import IssuedAccountPage from './IssuedAccountPage';
import WhenLoaded from '../../forms/WhenLoaded';

function NewPremises() {
  const { t } = useTranslation('admin');
  const create = useCreatePremises();
  if (create.data) return <IssuedAccountPage issued={create.data} onAnother={create.reset} />;
  return <PremisesForm title={t('premises.new')} save={create.mutateAsync} />;
}

function SavedPremises({ id, navigation }) {
  const { t } = useTranslation('admin');
  const edit = useEditPremises(id);
  const title = t('common:routes.AdminPremises');

  function leave() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Admin');
  }

  return (
    <WhenLoaded title={title} query={usePremises(id)}>
      {(premises) => (
        <PremisesForm title={title} premises={premises} save={edit.mutateAsync} onSaved={leave} />
      )}
    </WhenLoaded>
  );
}

export default function AdminPremisesScreen({ navigation, route }) {
  const { id } = route.params;
  return id === 'new' ? (
    <NewPremises />
  ) : (
    <SavedPremises key={id} id={id} navigation={navigation} />
  );
}
