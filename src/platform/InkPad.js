import { useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { colors } from '../theme';

const CANVAS_ONLY = `
  .m-signature-pad, .m-signature-pad--body, canvas { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

/** Fills its parent. After each stroke `onStrokes` gets them all, each as `{points: [{x, y}]}`. */
export default function InkPad({ label, onStrokes, onFailure }) {
  const pad = useRef(null);
  return (
    <SignatureCanvas
      ref={pad}
      penColor={colors.text}
      minWidth={1.5}
      maxWidth={3}
      minDistance={2}
      webStyle={CANVAS_ONLY}
      webviewProps={{ accessibilityLabel: label }}
      onEnd={() => pad.current.getData()}
      onGetData={(json) => onStrokes(JSON.parse(json))}
      onError={onFailure}
    />
  );
}
