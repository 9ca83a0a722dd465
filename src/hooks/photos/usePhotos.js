import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { api } from '../../api/client';
import photoFiles from '../../platform/photoFiles';
import { queryClient } from '../queryClient';
import { useDraft } from '../outbox/useDrafts';

const RECHECK_MS = 15_000;
const FULL_SIZE_KEPT_MS = 60_000;
const STATUS_BY_ERROR = { photoOnItsWay: 'onItsWay', photoMissing: 'missing' };

async function readAsUri(id, size, isOnDevice) {
  let bytes = isOnDevice && (await photoFiles.read(id));
  bytes ||= new Uint8Array((await api.download(`/api/photos/${id}`, { params: { size } })).bytes);
  return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
}

// Only the server's thumbnails are small enough to keep for a day offline.
function photoQuery(id, size, isOnDevice) {
  const isKept = size === 'thumbnail' && !isOnDevice;
  return queryOptions({
    queryKey: ['photos', id, isOnDevice ? 'device' : size],
    queryFn: () => readAsUri(id, size, isOnDevice),
    // A stored photo never changes.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    ...(!isKept && { gcTime: FULL_SIZE_KEPT_MS, meta: { persist: false } }),
  });
}

/**
 * A photo at 'thumbnail' or 'full' size, from the device while it waits there. `status` is
 * 'waiting' or 'refused' for such a one; otherwise 'stored', 'loading', 'onItsWay', 'missing'
 * or 'unavailable'.
 */
export function usePhoto(id, size) {
  const job = useDraft(id, (entry) => entry?.state);
  const isOnDevice = job === 'queued' || job === 'refused';
  const { data, error } = useQuery({
    ...photoQuery(id, size, isOnDevice),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => !state.data && RECHECK_MS,
  });
  if (isOnDevice) return { uri: data, status: job === 'queued' ? 'waiting' : 'refused' };
  if (data) return { uri: data, status: 'stored' };
  if (!error) return { status: 'loading' };
  return { status: STATUS_BY_ERROR[error.code] ?? 'unavailable' };
}

/** Puts thumbnails on the device, for when there is no signal. */
export const keepThumbnails = (photoIds) =>
  Promise.all(photoIds.map((id) => queryClient.prefetchQuery(photoQuery(id, 'thumbnail', false))));

/** A Map from id to a full-size data URI. A photo that cannot be had just now is left out. */
export async function loadPhotosForPrint(photoIds) {
  const results = await Promise.allSettled(photoIds.map((id) => readAsUri(id, 'full', true)));
  return new Map(results.flatMap(({ value }, index) => (value ? [[photoIds[index], value]] : [])));
}
