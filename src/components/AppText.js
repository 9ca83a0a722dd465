import { StyleSheet, Text } from 'react-native';
import { colors, tones, type } from '../theme';
import { fontStyle } from '../platform/fonts';
import inFlow from '../platform/inFlow';

/** All text. With a `level` it is a heading. */
export default function AppText({ variant = 'body', tone, bold, level, align, style, ...props }) {
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level })}
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[
        styles.base,
        styles[variant],
        bold && styles.bold,
        tone && { color: tones[tone].text },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { ...fontStyle, ...inFlow, color: colors.text, flexShrink: 1 },
  bold: { fontWeight: '700' },
  caption: { ...type.caption, color: colors.muted },
  secondary: { ...type.secondary, color: colors.muted },
  label: { ...type.label, fontWeight: '700' },
  body: type.body,
  cardTitle: { ...type.cardTitle, fontWeight: '700' },
  title: { ...type.title, fontWeight: '700' },
  figure: { ...type.figure, fontWeight: '700' },
});
