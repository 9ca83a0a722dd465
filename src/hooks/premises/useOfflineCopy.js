import { useStore } from 'zustand';
import { api } from '../../api/client';
import createOfflineDay from '../../stores/offlineDay/createOfflineDay';
import { useSession, useUser } from '../../stores/session';
import { bulkStorage } from '../../platform/cacheStorage';

const days = new Map();

useSession.subscribe(({ user }, before) => user?.id !== before.user?.id && days.clear());

export function offlineDayOf(userId) {
  if (!days.has(userId)) days.set(userId, createOfflineDay({ api, storage: bulkStorage, userId }));
  return days.get(userId);
}

/** The query, showing the device's copy for as long as that is the newer of the two. */
export const orNewerCopy = (query, data, savedAt) =>
  data && savedAt > query.dataUpdatedAt
    ? { ...query, data, dataUpdatedAt: savedAt, isPending: false }
    : query;

/** The officer's offline copy, or null while there is none. */
export default function useOfflineCopy() {
  return useStore(offlineDayOf(useUser().id).store, (state) => state.copy);
}
