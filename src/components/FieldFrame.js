import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, spacing, tones, type } from '../theme';
import useAnnouncement from '../hooks/useAnnouncement';
import { fontStyle } from '../platform/fonts';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** A field's label, hint and error. `children` is given the props that tie a control to them. */
export default function FieldFrame({ label, hideLabel, hint, error, aside, style, children }) {
  const noteId = useId();
  const note = error || hint;
  useAnnouncement(error && `${label}. ${error}`);
  return (
    <View style={[styles.frame, style]}>
      {!hideLabel && <AppText variant="label">{label}</AppText>}
      {children({
        'aria-label': label,
        'aria-invalid': Boolean(error),
        'aria-describedby': note ? noteId : undefined,
      })}
      {note || aside ? (
        <Row gap="xs" align="flex-start" justify="flex-end">
          <Row wrap={false} align="flex-start" style={styles.message}>
            {error ? <Icon name="alert-circle" size={16} tone="fail" style={styles.icon} /> : null}
            <AppText
              key={error ? 'error' : 'hint'}
              id={noteId}
              role={error ? 'alert' : undefined}
              aria-live={error ? 'assertive' : undefined}
              variant="secondary"
              tone={error ? 'fail' : undefined}
              style={styles.note}
            >
              {note}
            </AppText>
          </Row>
          {aside}
        </Row>
      ) : null}
    </View>
  );
}

export const outlinedBox = {
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.sm,
  borderWidth: 1,
  borderColor: colors.outline,
  borderRadius: radius.chip,
  backgroundColor: colors.surface,
};

/** The box of anything that is typed in or picked. */
export const fieldStyles = StyleSheet.create({
  box: {
    ...outlinedBox,
    ...fontStyle,
    fontSize: type.body.fontSize,
    color: colors.text,
    minHeight: layout.target + spacing.xs,
  },
  invalid: { borderColor: tones.fail.text, backgroundColor: tones.fail.wash },
});

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  icon: { marginTop: 2 },
  // The count of characters moves down before it would squeeze the words.
  message: { flexGrow: 1, flexShrink: 1 },
  note: { flexGrow: 1 },
});
