import elementStyle from './elementStyle';

/** A bare element. react-native-web's View costs several times as much to draw, and is a layer. */
export default function View({ style, testID, accessible, ...props }) {
  return <div {...props} data-testid={testID} {...elementStyle('view', style)} />;
}
