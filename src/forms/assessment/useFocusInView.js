import { useCallback, useDeferredValue, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * A finding unfolds just after a key has moved on, and would push the item that the next key
 * answers off the screen. Gives a function that keeps the focus in view through that second step.
 */
export default function useFocusInView() {
  const [requests, setRequests] = useState(0);
  const settled = useDeferredValue(requests);
  useLayoutEffect(() => {
    if (settled > 0 && Platform.OS === 'web') {
      document.activeElement.scrollIntoView({ block: 'nearest' });
    }
  }, [settled]);
  return useCallback(() => setRequests((count) => count + 1), []);
}
