import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { gradients, radius, spacing } from '../theme';
import AppText from './AppText';
import Card from './Card';
import PageWidth from './PageWidth';
import Row from './Row';

export default function IdentityHeader({ title, subtitle, aside, children }) {
  return (
    <LinearGradient colors={gradients.header} style={styles.band}>
      <PageWidth>
        <Card style={styles.card}>
          <Row gap="md" align="flex-start" justify="space-between">
            <View style={styles.names}>
              <AppText variant="title" tone="action" level={1}>
                {title}
              </AppText>
              {subtitle ? <AppText tone="neutral">{subtitle}</AppText> : null}
            </View>
            {aside}
          </Row>
          {children}
        </Card>
      </PageWidth>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  card: { gap: spacing.md, borderRadius: radius.card + spacing.xs },
  // What stands aside moves down before the name would wrap.
  names: { flexGrow: 1, flexShrink: 1 },
});
