import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../theme';
import unlayered from './unlayered';

// A rule in public/index.html draws the glyph. So it waits for no script, and is not copied or
// searched along with the text.
export default function Icon({ name, size = 20, tone, color, style }) {
  if (!glyphs[name]) console.error(`Unknown icon ${name}`);
  const ink = color ?? tones[tone]?.text ?? colors.text;
  return (
    <View
      aria-hidden
      dataSet={{ icon: String.fromCodePoint(glyphs[name] ?? glyphs.circle) }}
      style={[styles.icon, { width: size, height: size, fontSize: size, color: ink }, style]}
    />
  );
}

const styles = StyleSheet.create({
  icon: { ...unlayered, alignItems: 'center', justifyContent: 'center' },
});
