import { StyleSheet } from 'react-native';
import { tones } from '../../theme';

/** The colour of an item's left edge, by the tone of its answer. */
export default StyleSheet.create(
  Object.fromEntries(
    Object.entries(tones).map(([name, { fill }]) => [name, { borderLeftColor: fill }]),
  ),
);
