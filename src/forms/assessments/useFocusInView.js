import { useCallback, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import afterPaint from '../../utils/afterPaint';

/**
 * A finding unfolds just after a key has moved on, and would push the item that the next key
 * answers off the screen. Gives a function that keeps the focus in view through that second step.
 */
export default function useFocusInView() {
  const [requests, setRequests] = useState(0);
  useLayoutEffect(() => {
    if (requests > 0 && Platform.OS === 'web') {
      document.activeElement.scrollIntoView({ block: 'nearest' });
    }
  }, [requests]);
  return useCallback(() => afterPaint(() => setRequests((count) => count + 1)), []);
}
