import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, layout, spacing } from '../theme';
import useWideScreen from '../hooks/useWideScreen';
import AppText from './AppText';
import Button from './Button';
import PageSurround from './PageSurround';
import PageWidth from './PageWidth';

// The bar is pinned: grown any further, its title would push the page off a small phone.
const LARGEST_SCALE = 1.3;
// Characters that fill a line of a phone.
const LONG_TITLE = 20;

export default function TitleBar({ title, actions, short }) {
  const { t } = useTranslation();
  const { goBack, goHome, topInset } = useContext(PageSurround);
  const wide = useWideScreen();
  const size = !wide && title.length > LONG_TITLE ? 'cardTitle' : 'title';
  const iconButton = (icon, label, onPress) =>
    onPress && <Button variant="quiet" iconOnly {...{ icon, label, onPress }} />;
  return (
    <View style={[styles.bar, { paddingTop: topInset }]}>
      <PageWidth style={[styles.line, goBack && styles.withBack, goHome && styles.withHome]}>
        {iconButton('arrow-left', t('actions.back'), goBack)}
        <AppText
          variant={short ? 'label' : size}
          level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={LARGEST_SCALE}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
        {iconButton('home', t('actions.home'), goHome)}
      </PageWidth>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: layout.target + spacing.md,
    paddingVertical: spacing.xs,
  },
  withBack: { paddingLeft: spacing.xs },
  withHome: { paddingRight: spacing.xs },
  title: { flex: 1, color: colors.blue },
});
