import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, gradients, layout, radius, shadow, spacing } from '../theme';
import { setPageTitle } from '../platform/browserPage';
import { addFonts } from '../platform/fonts';
import inAppBrowser from '../platform/inAppBrowser';
import AppText from './AppText';
import Card from './Card';
import Column from './Column';
import FormScroll from './FormScroll';
import Icon from './Icon';
import KeyboardRoom from './KeyboardRoom';
import Notice from './Notice';

/** The frame of the screens that stand outside the app proper, such as Sign-in. */
export default function SignInCard({ title, heading = title, message, icon, children }) {
  const { t } = useTranslation();
  useEffect(() => setPageTitle(`${title} · ${t('appName')}`), [title, t]);
  useEffect(addFonts, []);
  return (
    <LinearGradient role="main" colors={gradients.signIn} style={styles.fill}>
      <KeyboardRoom>
        <FormScroll contentContainerStyle={styles.grow}>
          <SafeAreaView style={styles.centre}>
            <Card style={styles.card}>
              <Column gap="sm" style={styles.head}>
                <Column style={styles.mark}>
                  <Icon name={icon} size={32} color={colors.onDark} />
                </Column>
                <AppText variant="title" tone="action" level={1} align="center">
                  {heading}
                </AppText>
                <AppText tone="neutral" align="center">
                  {message}
                </AppText>
              </Column>
              {inAppBrowser && <Notice tone="attention">{t('inAppBrowser')}</Notice>}
              {children}
            </Card>
          </SafeAreaView>
        </FormScroll>
      </KeyboardRoom>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: {
    ...shadow.raised,
    width: '100%',
    maxWidth: layout.signInWidth,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.card + spacing.xs,
  },
  head: { alignItems: 'center' },
  mark: {
    padding: spacing.md,
    borderRadius: radius.card + spacing.xs,
    backgroundColor: colors.blue,
  },
});
