import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

const POLL_MS = 15_000;

/** Earlier screens stay mounted under the current one. They rest, and catch up on return. */
export function usePolling(poll = true) {
  const focused = useIsFocused();
  return { subscribed: focused, refetchInterval: poll && POLL_MS };
}

export default function usePolledQuery(options) {
  return useQuery({ ...usePolling(), ...options });
}
