import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

export default function Column({ gap = 'md', style, ...props }) {
  return <View {...props} style={[arranged[gap], style]} />;
}

/** By the name of the gap. */
export const arranged = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);
