import { View } from 'react-native';
import { spacing } from '../theme';

export default function Column({ gap = 'md', style, ...props }) {
  return <View {...props} style={[{ gap: spacing[gap] }, style]} />;
}
