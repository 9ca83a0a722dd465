import useBackgroundSync from '../hooks/outbox/useBackgroundSync';
import useOfflineDay from '../hooks/premises/useOfflineDay';

/** What runs for as long as someone is signed in, whichever screen is open. */
export default function BackgroundWork() {
  useBackgroundSync();
  useOfflineDay();
  return null;
}
