import { LinearGradient } from 'expo-linear-gradient';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { gradients, radius, spacing } from '../theme';
import AppText from './AppText';
import Card from './Card';
import PageSurround from './PageSurround';
import PageWidth from './PageWidth';
import Row from './Row';

export default function IdentityHeader({ title, subtitle, aside, children }) {
  const { topInset } = useContext(PageSurround);
  return (
    <LinearGradient
      colors={gradients.header}
      style={[styles.band, { paddingTop: topInset + spacing.lg }]}
    >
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
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  card: { gap: spacing.md, borderRadius: radius.card + spacing.xs },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
