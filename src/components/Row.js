import { View } from 'react-native';
import { spacing } from '../theme';

export default function Row({
  gap = 'sm',
  wrap = true,
  align = 'center',
  justify,
  style,
  ...props
}) {
  const arrangement = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: spacing[gap],
  };
  return <View {...props} style={[arrangement, style]} />;
}
