import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import OfficerForm from '../../forms/admin/OfficerForm';
import WhenLoaded from '../../forms/WhenLoaded';
import { useAccount, useEditAccount } from '../../hooks/admin';
import { confirm } from '../../stores/confirm';
import { useUser } from '../../stores/session';
import TakeoverDialog from './TakeoverDialog';

export default function AdminEditOfficerScreen({ navigation, route }) {
  const { t } = useTranslation('admin');
  const { id } = route.params;
  const isOwn = useUser().id === id;
  const edit = useEditAccount();
  const account = useAccount(id);
  const [question, setQuestion] = useState(null);
  const title = t('common:routes.AdminEditOfficer');

  const agreesToStepDown = () =>
    confirm({
      title: t('officer.stepDownTitle'),
      message: t('officer.stepDownMessage'),
      confirmLabel: t('officer.stepDown'),
      danger: true,
    });

  async function askWhoTakesOver() {
    edit.reset();
    const takeover = await new Promise((answer) => setQuestion({ answer }));
    setQuestion(null);
    return takeover;
  }

  async function save(changes) {
    if (isOwn && !changes.isAdmin && !(await agreesToStepDown())) return null;
    const becomesConsultant = changes.isConsultant && !account.data.isConsultant;
    const takeover = becomesConsultant ? await askWhoTakesOver() : {};
    return takeover && edit.mutateAsync({ id, ...changes, ...takeover });
  }

  return (
    <WhenLoaded title={title} query={account}>
      {(officer) => (
        <>
          <OfficerForm {...{ title, officer, save }} onSaved={() => navigation.goBack()} />
          {question && (
            <TakeoverDialog
              asConsultant
              officer={officer}
              change={edit}
              onConfirm={question.answer}
              onClose={() => question.answer(null)}
            />
          )}
        </>
      )}
    </WhenLoaded>
  );
}
