import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../hooks/useAnnouncement';
import { radius, spacing, tones } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** VoiceOver reads out a failure as it appears, and any other notice if it is `announced`. */
export default function Notice({
  tone = 'info',
  title,
  icon,
  actions,
  aside,
  announced,
  style,
  children,
}) {
  const { wash, fill, icon: toneIcon } = tones[tone];
  const isPlainText = Boolean(children) && ![children].flat().some(isValidElement);
  const words = [title, isPlainText && [children].flat().join('')].filter(Boolean).join('. ');
  useAnnouncement((announced || tone === 'fail') && words);
  return (
    <View
      role={tone === 'fail' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: wash, borderColor: fill }, style]}
    >
      <Icon name={icon ?? toneIcon} tone={tone} style={styles.icon} />
      <View style={styles.words}>
        {title ? <AppText bold>{title}</AppText> : null}
        {isPlainText ? <AppText>{children}</AppText> : children || null}
        {actions && <Row style={styles.actions}>{actions}</Row>}
      </View>
      {aside}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  icon: { marginTop: 2 },
  words: { flex: 1, gap: spacing.xs },
  actions: { marginTop: spacing.xs },
});
