import useBackgroundSync from '../hooks/useBackgroundSync';
import useOfflineDay from '../hooks/useOfflineDay';

/** What runs for as long as someone is signed in, whichever screen is open. */
export default function BackgroundWork() {
  useBackgroundSync();
  useOfflineDay();
  return null;
}
