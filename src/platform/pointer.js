import { Platform } from 'react-native';

export const HAS_TOUCH =
  Platform.OS !== 'web' || window.matchMedia('(any-pointer: coarse)').matches;

const DOUBLE_TAP = { ms: 400, points: 24 };

let last = null;

const isRepeat = (tap) =>
  tap.time - last.time < DOUBLE_TAP.ms &&
  Math.hypot(tap.x - last.x, tap.y - last.y) < DOUBLE_TAP.points;

/**
 * Whether a press is the second half of a double tap, and fell on a control that the first half
 * brought under the finger. Pressing one control again and again is taken as meant.
 */
export function isStrayTap({ currentTarget, nativeEvent = {} } = {}) {
  // The input's own time, since drawing the first tap's result can hold the second back.
  const { pageX: x, pageY: y, timestamp, timeStamp, detail: clicks } = nativeEvent;
  const tap = { x, y, time: timestamp ?? timeStamp };
  const isSecond = last && (clicks > 1 || (HAS_TOUCH && isRepeat(tap)));
  const isStray = Boolean(isSecond) && currentTarget !== last.control;
  last = { ...tap, control: isStray ? last.control : currentTarget };
  return isStray;
}
