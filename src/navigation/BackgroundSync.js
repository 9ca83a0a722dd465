import { useAccountUpdates } from '../hooks/accounts';
import useBackgroundSync from '../hooks/useBackgroundSync';
import { useOfflineCopyRefresh } from '../hooks/offlineCopy';
import useScopeUpdates from '../hooks/useScopeUpdates';

/** What runs for as long as someone is signed in, whichever screen is open. */
export default function BackgroundSync() {
  useAccountUpdates();
  useScopeUpdates();
  useBackgroundSync();
  useOfflineCopyRefresh();
  return null;
}
