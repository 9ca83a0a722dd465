import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import { colors, tones } from '../theme';

/** Decoration beside a word. Its box is fixed, so nothing moves when the icon font arrives. */
export default function Icon({ name, size = 20, tone, color, style }) {
  return (
    <View aria-hidden style={[{ width: size, height: size }, style]}>
      <Feather name={name} size={size} color={color ?? tones[tone]?.text ?? colors.text} />
    </View>
  );
}
