import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { colors, spacing } from '../../../theme';
import { actionRemark } from '../../../utils/i18n/reports/items';
import { itemName } from '../../../utils/i18n/reports/result';
import Remark from './Remark';
import ShortList from './ShortList';

function Step({ item, gain }) {
  const { t } = useTranslation('reports');
  const isToDo = !item.answer.correctedOnSite;
  const action = actionRemark(item, t);
  return (
    <Column gap="xs" style={styles.step}>
      <Row justify="space-between">
        <AppText bold>{itemName(item)}</AppText>
        {gain && <Chip label={gain} tone="action" icon={null} outlined />}
      </Row>
      {isToDo && <AppText>{item.improvementText}</AppText>}
      {isToDo && action && <Remark {...action} />}
    </Column>
  );
}

export default function WayToEligibility({ way, eligible }) {
  const { t } = useTranslation('reports');
  return (
    <Card>
      <AppText variant="cardTitle" level={2}>
        {t('way.title')}
      </AppText>
      {way.map(({ tone, title, steps }) => (
        <Column key={tone} gap="sm" style={styles.group}>
          <AppText variant="label" tone={tone} level={3}>
            {title}
          </AppText>
          <ShortList entries={steps}>{(step) => <Step key={step.item.code} {...step} />}</ShortList>
        </Column>
      ))}
      {!eligible && <AppText variant="secondary">{t('way.then')}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: spacing.sm },
  step: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
});
