import { useRoute } from '@react-navigation/native';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useEffect, useEffectEvent, useState } from 'react';
import { create } from 'zustand';
import { api } from '../api/client';
import { photoKey, photoPath } from '../api/photos';
import { reportError } from '../platform/crashReports';
import { pickFor, takeInterrupted } from '../platform/interruptedPicture';
import newId from '../platform/newId';
import photoFiles from '../platform/photoFiles';
import { choosePictures, failingAs, takePicture, toPhoto } from '../platform/pickPhotos';
import { discardOriginals } from '../platform/shrinkPhoto';
import { releasePhotos } from '../stores/outbox/photoUpkeep';
import { useUser } from '../stores/session';
import { useDraft, useDraftActions } from './outbox';
import { queryClient } from './queryClient';

const RECHECK_MS = 15_000;
const FULL_SIZE_CACHED_MS = 60_000;
// The server has not heard of a photo that a draft names while it waits on another device.
const STATUS_BY_ERROR = {
  notFound: 'onItsWay',
  photoOnItsWay: 'onItsWay',
  photoMissing: 'missing',
};

async function readAsUri(id, size, isOnDevice) {
  let bytes = isOnDevice && (await photoFiles.read(id));
  bytes ||= new Uint8Array((await api.download(photoPath(id), { params: { size } })).bytes);
  return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
}

// Only the server's thumbnails are small enough to keep for a day offline.
function photoQuery(id, size, isOnDevice) {
  const isPersisted = size === 'thumbnail' && !isOnDevice;
  return queryOptions({
    queryKey: photoKey(id, isOnDevice ? 'device' : size),
    queryFn: () => readAsUri(id, size, isOnDevice),
    // A stored photo never changes.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    ...(!isPersisted && { gcTime: FULL_SIZE_CACHED_MS, meta: { persist: false } }),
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
  // The device that delivered a photo has it for a time, which serves when the server cannot.
  const { data: own } = useQuery({
    ...photoQuery(id, size, true),
    enabled: Boolean(error?.transient),
  });
  if (isOnDevice) return { uri: data, status: job === 'queued' ? 'waiting' : 'refused' };
  if (data || own) return { uri: data ?? own, status: 'stored' };
  if (!error) return { status: 'loading' };
  return { status: STATUS_BY_ERROR[error.code] ?? 'unavailable' };
}

/** Puts thumbnails on the device, for when there is no signal. */
export const cacheThumbnails = (photoIds) =>
  Promise.all(photoIds.map((id) => queryClient.prefetchQuery(photoQuery(id, 'thumbnail', false))));

const cachedUri = (id) =>
  ['full', 'device', 'thumbnail']
    .map((size) => queryClient.getQueryData(photoKey(id, size)))
    .find(Boolean);

/**
 * The `photos` of a PrintButton. `load` and `atHand` give a Map from id to data URI, without the
 * photos that cannot be had. Where the full size is out of reach, a cached thumbnail stands in.
 */
export function photosForPrint(photoIds) {
  const byId = (uris) => new Map(photoIds.map((id, at) => [id, uris[at]]).filter(([, uri]) => uri));
  const bestUri = (id) => readAsUri(id, 'full', true).catch(() => cachedUri(id));
  return {
    count: new Set(photoIds).size,
    load: async () => byId(await Promise.all(photoIds.map(bestUri))),
    atHand: () => byId(photoIds.map(cachedUri)),
  };
}

const usePreparingFields = create(() => 0);

/** Whether a picked photo has yet to reach its form, which would be sent without it. */
export const usePreparingPhotos = () => usePreparingFields((count) => count > 0);

/**
 * Adds photos to a list of ids and takes them out. `problem` is the code of the last failure.
 * A form with no draft can vanish without a word, so it sends its photos as `unattached`.
 * `subject` tells this field from the others of its screen.
 */
export function usePhotoActions({ premisesId, photoIds, onChange, limit, unattached, subject }) {
  const outbox = useDraftActions();
  const [busy, showBusy] = useState(false);
  const [problem, setProblem] = useState(null);
  const room = limit - photoIds.length;
  const field = JSON.stringify([useUser().id, useRoute().params?.id, subject]);

  function setBusy(isBusy) {
    showBusy(isBusy);
    usePreparingFields.setState((count) => count + (isBusy ? 1 : -1));
  }

  // The bytes and the job come first, so that no answer ever names a photo that was not stored.
  async function store(picture) {
    const id = newId();
    const bytes = await toPhoto(picture);
    const write = () => photoFiles.write(id, bytes);
    await write()
      .catch(() => outbox.makeRoom().then(write))
      .catch(failingAs('notKept'));
    await outbox.queue('photo', { premisesId, spare: unattached }, id);
    return id;
  }

  const fail = (error) => setProblem(error.code ?? 'notKept');

  async function add(pictures) {
    if (pictures.length === 0) return;
    setBusy(true);
    let ids = photoIds;
    for (const picture of pictures) {
      if (ids.length >= limit) {
        setProblem('tooMany');
        break;
      }
      const id = await store(picture).catch(fail);
      if (id) onChange((ids = [...ids, id]));
    }
    setBusy(false);
    await discardOriginals(pictures).catch(reportError);
  }

  function addFrom(pick) {
    setProblem(null);
    return pickFor(field, () => pick(room)).then(add, fail);
  }

  const addInterrupted = useEffectEvent(add);
  useEffect(() => {
    takeInterrupted(field).then((pictures) => addInterrupted(pictures), reportError);
  }, [field]);

  function remove(id) {
    setProblem(null);
    onChange(photoIds.filter((other) => other !== id));
    releasePhotos(outbox, premisesId, [id]);
  }

  return {
    room,
    busy,
    problem,
    remove,
    take: () => addFrom(takePicture),
    choose: () => addFrom(choosePictures),
  };
}
