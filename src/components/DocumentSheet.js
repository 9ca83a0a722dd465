import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';
import useWideScreen from '../hooks/useWideScreen';
import AppText from './AppText';
import { cardStyle } from './Card';
import Column from './Column';
import Fact from './Fact';
import Row from './Row';

/**
 * A white sheet with a centred title and underlined `fields` (`{ label, value }`), then `controls`.
 * On phones only that much is a card, and the children stack below it.
 */
export default function DocumentSheet({ title, fields, controls, children }) {
  const wide = useWideScreen();
  return (
    <Column style={[wide && cardStyle, styles.sheet, wide && styles.paper]}>
      <Column style={!wide && cardStyle}>
        <AppText variant={wide ? 'title' : 'cardTitle'} level={2} align="center">
          {title}
        </AppText>
        <Row gap="md" align="stretch">
          {fields.map((field) => (
            <Fact key={field.label} {...field} style={[styles.field, wide && styles.wideField]} />
          ))}
        </Row>
        {controls}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: spacing.xl },
  paper: { padding: spacing.xxl },
  field: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  wideField: { flexBasis: '30%' },
});
