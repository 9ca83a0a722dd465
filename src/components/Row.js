import { StyleSheet, View } from 'react-native';
import { arranged } from './Column';

export default function Row({ gap = 'sm', wrap = true, align, justify, style, ...props }) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        arranged[gap],
        wrap && styles.wrap,
        align && { alignItems: align },
        justify && { justifyContent: justify },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
