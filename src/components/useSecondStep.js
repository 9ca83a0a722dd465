import { startTransition, useEffect, useState } from 'react';

/**
 * False for a component's first paint, so that it can answer a tap at once and draw its bulk just
 * after. Unlike useDeferredValue, it lets that bulk defer parts of its own in turn.
 */
export default function useSecondStep(atOnce = false) {
  const [isDue, setDue] = useState(atOnce);
  useEffect(() => startTransition(() => setDue(true)), []);
  return isDue;
}
