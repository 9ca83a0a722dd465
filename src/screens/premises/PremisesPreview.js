import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CallButton from '../../components/CallButton';
import Fact from '../../components/Fact';
import Row from '../../components/Row';
import { Detail } from '../../components/WithDetail';
import OpenCorrections from '../corrections/OpenCorrections';
import PremisesPlan from '../visits/PremisesPlan';
import LastFindings from './LastFindings';

/** Beside the list: what an officer needs to decide on a visit, and the row does not show. */
export default function PremisesPreview({ premises, onOpen, onClose }) {
  const { t } = useTranslation('premises');
  const { id, name, address, neighbourhood, category, phone } = premises;
  const open = <Button label={t('visits:openPremises')} onPress={() => onOpen(premises)} />;
  return (
    <>
      <Detail title={name} action={open} onClose={onClose}>
        {Object.entries({ category, address, neighbourhood })
          .filter(([, value]) => value)
          .map(([key, value]) => (
            <Fact key={key} label={t(`detail.${key}`)} value={value} />
          ))}
        {phone ? (
          <Row justify="space-between">
            <Fact label={t('detail.phone')} value={phone} />
            <CallButton phone={phone} />
          </Row>
        ) : null}
      </Detail>
      <PremisesPlan premises={premises} />
      <LastFindings premisesId={id} />
      <OpenCorrections premisesId={id} />
    </>
  );
}
