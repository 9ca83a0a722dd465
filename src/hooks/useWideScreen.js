import { useWindowDimensions } from 'react-native';
import { layout } from '../theme';

export default function useWideScreen() {
  return useWindowDimensions().width >= layout.breakpoint;
}
