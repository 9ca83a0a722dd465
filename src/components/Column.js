import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import unlayered from './unlayered';

export default function Column({ gap = 'md', style, ...props }) {
  return <View {...props} style={[arranged[gap], style]} />;
}

/** By the name of the gap. In a browser, declared styles cost less than inline ones. */
export const arranged = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { ...unlayered, gap }])),
);
