import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import Card from './Card';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';

/** A number that leads to the list behind it. Tiles share a wrapping Row. */
export default function FigureTile({ figure, label, detail, tone, onPress }) {
  return (
    <Card
      tone={tone}
      role="link"
      label={[`${label}: ${figure}`, detail].filter(Boolean).join('. ')}
      onPress={onPress}
      style={styles.tile}
    >
      {/* In the order of its spoken name, with the figure drawn first. */}
      <Column gap="sm" style={styles.figureFirst}>
        <AppText variant="label">{label}</AppText>
        <Row wrap={false} justify="space-between">
          <AppText variant="figure">{figure}</AppText>
          <Icon name="chevron-right" tone="action" />
        </Row>
      </Column>
      {detail && <AppText variant="secondary">{detail}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  figureFirst: { flexDirection: 'column-reverse' },
  tile: { flexGrow: 1, flexBasis: 150, gap: 0, paddingVertical: spacing.md },
});
