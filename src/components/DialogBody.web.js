import { StyleSheet } from 'react-native';
import View from './View';

/** A bare scrolling element, which opens sooner than a ScrollView. */
export default function DialogBody({ style, children }) {
  return <View style={[styles.scrolls, style]}>{children}</View>;
}

const styles = StyleSheet.create({ scrolls: { flexGrow: 1, flexShrink: 1, overflowY: 'auto' } });
