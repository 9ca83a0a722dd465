import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatBizRegNo } from '../../../rules/text.js';
import AppText from '../../components/AppText';
import CallButton from '../../components/CallButton';
import Card from '../../components/Card';
import Fact from '../../components/Fact';
import Row from '../../components/Row';
import { useUser } from '../../stores/session';
import LeadActions from './LeadActions';
import { EnterNumberButton } from './NumberRequest';
import PremisesChips from './PremisesChips';

export default function PremisesProfile({ premises }) {
  const { t } = useTranslation('premises');
  const { role, isAdmin, isConsultant } = useUser();
  const { id, name, bizRegNo, licenceNo, category, address, neighbourhood, phone, officerName } =
    premises;
  const facts = {
    bizRegNo: formatBizRegNo(bizRegNo),
    ...{ licenceNo, category, address, neighbourhood, phone, officerName },
  };

  return (
    <Card>
      <Row wrap={false} align="flex-start" gap="xs">
        <AppText variant="title" level={2} style={styles.name}>
          {name}
        </AppText>
        {role === 'officer' && <CallButton phone={phone} />}
      </Row>
      {role === 'officer' && <PremisesChips premises={premises} />}
      <Row align="flex-start">
        {Object.entries(facts)
          .filter(([, value]) => value)
          .map(([key, value]) => (
            <Fact key={key} label={t(`detail.${key}`)} value={value} style={styles.fact} />
          ))}
      </Row>
      {role === 'officer' && !isAdmin && !isConsultant && !premises.claimedBizRegNo && (
        <Row>
          <EnterNumberButton premisesId={id} variant="quiet" isChange={Boolean(bizRegNo)} />
        </Row>
      )}
      {isAdmin && <LeadActions premises={premises} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, alignSelf: 'center' },
  fact: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
