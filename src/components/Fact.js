import { isValidElement } from 'react';
import { View } from 'react-native';
import AppText from './AppText';

/** A value under its label. */
export default function Fact({ label, value, children = value, style }) {
  return (
    <View style={style}>
      <AppText variant="secondary">{label}</AppText>
      {[children].flat().some(isValidElement) ? children : <AppText selectable>{children}</AppText>}
    </View>
  );
}
