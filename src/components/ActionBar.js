import { StyleSheet, View } from 'react-native';
import { colors, layout, spacing } from '../theme';
import useWideScreen from '../hooks/useWideScreen';
import ButtonRow from './ButtonRow';
import PageWidth from './PageWidth';

export default function ActionBar({ status, children }) {
  const wide = useWideScreen();
  return (
    <View style={styles.bar}>
      <PageWidth style={[styles.contents, wide && styles.line]}>
        {(status || wide) && <View style={wide && styles.status}>{status}</View>}
        <ButtonRow style={wide && styles.buttons}>{children}</ButtonRow>
      </PageWidth>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  contents: { gap: spacing.sm, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  status: { flex: 1 },
  buttons: { flexShrink: 1, minWidth: layout.signInWidth / 2 },
});
