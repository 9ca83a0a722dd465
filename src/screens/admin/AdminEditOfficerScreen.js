import { useTranslation } from 'react-i18next';
import OfficerForm from '../../forms/admin/OfficerForm';
import WhenLoaded from '../../forms/WhenLoaded';
import { useAccount, useEditAccount } from '../../hooks/admin';
import { confirm } from '../../stores/confirm';
import { useUser } from '../../stores/session';

export default function AdminEditOfficerScreen({ navigation, route }) {
  const { t } = useTranslation('admin');
  const { id } = route.params;
  const isOwn = useUser().id === id;
  const edit = useEditAccount();
  const title = t('common:routes.AdminEditOfficer');

  const agreesToStepDown = () =>
    confirm({
      title: t('officer.stepDownTitle'),
      message: t('officer.stepDownMessage'),
      confirmLabel: t('officer.stepDown'),
      danger: true,
    });

  async function save(changes) {
    if (isOwn && !changes.isAdmin && !(await agreesToStepDown())) return null;
    return edit.mutateAsync({ id, ...changes });
  }

  return (
    <WhenLoaded title={title} query={useAccount(id)}>
      {(officer) => (
        <OfficerForm {...{ title, officer, save }} onSaved={() => navigation.goBack()} />
      )}
    </WhenLoaded>
  );
}
