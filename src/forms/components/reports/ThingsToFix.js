import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Column from '../../../components/Column';
import { colors, spacing } from '../../../theme';
import { itemName } from '../../../utils/i18n/reports/result';
import Marks from './Marks';
import ShortList from './ShortList';

/** A report's problems in brief, the most pressing first. Children go below them. */
export default function ThingsToFix({ problems, children }) {
  const { t } = useTranslation('reports');
  return (
    <Card>
      <AppText variant="cardTitle" level={2}>
        {t('toFix.title')}
      </AppText>
      <ShortList entries={problems}>
        {({ item, answer, marks, finding }) => (
          <Column key={item.code} gap="xs" style={styles.problem}>
            <AppText bold>{itemName(item)}</AppText>
            <AppText variant="secondary" numberOfLines={3}>
              {finding}
            </AppText>
            <Marks marks={marks}>
              <Chip {...answer} />
            </Marks>
          </Column>
        )}
      </ShortList>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  problem: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
});
