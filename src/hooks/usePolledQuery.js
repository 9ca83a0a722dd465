import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { startTransition, useEffect, useState } from 'react';

const POLL_MS = 15_000;

// `useIsFocused` would draw the screen being left once more before the new one could show.
function useSettledFocus() {
  const navigation = useNavigation();
  const [focused, setFocused] = useState(navigation.isFocused);
  useEffect(() => {
    const follow = () => startTransition(() => setFocused(navigation.isFocused()));
    follow();
    const stops = ['focus', 'blur'].map((event) => navigation.addListener(event, follow));
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return focused;
}

/** Earlier screens stay mounted under the current one. They rest, and catch up on return. */
export function usePolling(poll = true) {
  const focused = useSettledFocus();
  return { subscribed: focused, refetchInterval: poll && POLL_MS };
}

export default function usePolledQuery(options) {
  return useQuery({ ...usePolling(), ...options });
}
