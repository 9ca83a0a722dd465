import { StyleSheet } from 'react-native';
import { tones } from '../../theme';

/** A style for each tone, by its name. */
export const byTone = (styleOf) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(tones).map(([name, tone]) => [name, styleOf(tone)])),
  );

/** The colour of an item's left edge. */
export const stripes = byTone(({ fill }) => ({ borderLeftColor: fill }));
