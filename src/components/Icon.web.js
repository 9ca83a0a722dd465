import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import { StyleSheet, Text } from 'react-native';
import inFlow from '../platform/inFlow';
import { colors, tones } from '../theme';

// A rule in public/index.html draws the glyph. So it waits for no script, and is not copied or
// searched along with the text.
export default function Icon({ name, size = 20, tone, color, style }) {
  if (!glyphs[name]) console.error(`Unknown icon ${name}`);
  return (
    <Text
      aria-hidden
      dataSet={{ icon: String.fromCodePoint(glyphs[name] ?? glyphs.circle) }}
      style={[
        styles.icon,
        { fontSize: size, color: color ?? tones[tone]?.text ?? colors.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ icon: inFlow });
