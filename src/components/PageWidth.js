import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../theme';

export const NarrowPage = createContext(false);

/** The centred column that every band of a page lines up with. */
export default function PageWidth({ style, ...props }) {
  const maxWidth = useContext(NarrowPage) ? layout.narrowWidth : layout.maxWidth;
  return <View {...props} style={[styles.column, { maxWidth }, style]} />;
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg },
});
