import { useTranslation } from 'react-i18next';
import HandoverForm from '../../forms/admin/HandoverForm';
import WhenLoaded from '../../forms/WhenLoaded';
import { useHandOver } from '../../hooks/admin';
import { usePremises } from '../../hooks/premises';
import IssuedAccountPage from './IssuedAccountPage';

export default function AdminHandoverScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const title = t('routes.AdminHandover');
  const query = usePremises(params.id);
  const handOver = useHandOver(params.id);
  const issued = handOver.data;
  if (issued) {
    const openSuccessor = () => navigation.replace('PremisesDetail', { id: issued.premises.id });
    return <IssuedAccountPage issued={issued} onDone={openSuccessor} />;
  }
  return (
    <WhenLoaded title={title} query={query}>
      {(premises) => <HandoverForm title={title} premises={premises} save={handOver.mutateAsync} />}
    </WhenLoaded>
  );
}
