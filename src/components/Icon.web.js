import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import { colors, tones } from '../theme';
import elementStyle from './elementStyle';

// A rule in public/index.html draws the glyph. So it waits for no script, and is not copied or
// searched along with the text.
export default function Icon({ name, size = 20, tone, color, style }) {
  if (!glyphs[name]) console.error(`Unknown icon ${name}`);
  const ink = color ?? tones[tone]?.text ?? colors.text;
  return (
    <span
      aria-hidden
      data-icon={String.fromCodePoint(glyphs[name] ?? glyphs.circle)}
      {...elementStyle('icon', [{ fontSize: size, color: ink }, style])}
    />
  );
}
