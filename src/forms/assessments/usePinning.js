import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

const USUAL_STEPS_HEIGHT = 48;
const ROOM_TO_PIN_STEPS = 640;
const ROOM_TO_PIN_STATUS = 480;
const LARGE_TEXT = 1.4;

/**
 * On a short screen, or with large text, the steps and then the status scroll away to leave room
 * for the item. A browser does not tell its text size, so the steps' own height stands for it.
 */
export default function usePinning() {
  const { height, fontScale } = useWindowDimensions();
  const [textScale, setTextScale] = useState(fontScale);
  const room = height / textScale;
  return {
    pinsSteps: room >= ROOM_TO_PIN_STEPS,
    pinsStatus: room >= ROOM_TO_PIN_STATUS,
    hasLargeText: textScale >= LARGE_TEXT,
    measureSteps: ({ nativeEvent: { layout } }) =>
      setTextScale(Math.max(layout.height / USUAL_STEPS_HEIGHT, 1)),
  };
}
