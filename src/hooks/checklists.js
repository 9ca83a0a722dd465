import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { sameItems } from '../../rules/checklists/templates.js';
import { helpOffer, PUBLISH_PATH, templateByVersion } from '../api/checklists';
import { api } from '../api/client';
import sendOrFindOut from '../api/sendOrFindOut';
import onStorageChange from '../platform/onStorageChange';
import storedRecord from '../platform/storedRecord';
import createChecklistEdits from '../stores/createChecklistEdits';
import { useUser } from '../stores/session';
import unlessSlow from '../utils/unlessSlow';
import { useAdminChange } from './admin';
import { queryOf } from './queries';
import { queryClient } from './queryClient';

const keyOf = (version) => templateByVersion(version).queryKey;

/** Also files the checklist under its number, where a draft begun on it will look offline. */
async function fetchTemplate(version, options) {
  const template = await api.get(templateByVersion(version).path, options);
  if (version === 'current') queryClient.setQueryData(keyOf(template.version), template);
  return template;
}

/** A published version never changes, so only 'current' is ever asked for again. */
export const templateQuery = (version) => ({
  queryKey: keyOf(version),
  queryFn: ({ signal }) => fetchTemplate(version, { signal }),
  enabled: Boolean(version),
  ...(version !== 'current' && { staleTime: 'static' }),
});

/** The newest checklist, or the cached one when the server does not answer promptly. */
export async function templateToStartOn() {
  const cached = queryClient.getQueryData(keyOf('current'));
  const newest = fetchTemplate('current');
  if (!cached) return newest;
  queryClient.setQueryData(keyOf(cached.version), cached);
  // Not the request's own time limit, which does not count a renewal of the sign-in before it.
  const orCached = (error) => (error.transient ? cached : Promise.reject(error));
  return unlessSlow(newest.catch(orCached), cached);
}

/** The query for a checklist, by version number or 'current'. It waits while there is no version. */
export const useTemplate = (version) => useQuery(templateQuery(version));

/** The starter's items whose help the checklist could take. None until the server has answered. */
export const useHelpOffer = () =>
  useQuery({ ...queryOf(helpOffer), meta: { persist: false } }).data?.items ?? [];

async function findPublished({ items, basedOnVersion }) {
  const current = await fetchTemplate('current');
  return current.version > basedOnVersion && sameItems(current.items, items) ? current : null;
}

const publish = (checklist) =>
  sendOrFindOut(
    () => api.post(PUBLISH_PATH, checklist),
    () => findPublished(checklist),
  );

export const usePublishChecklist = () => useAdminChange(publish, 'templates');

/**
 * A lead officer's unpublished edits, kept on this device for them alone. `edits` is undefined
 * while they are read, and null when there are none. `change` takes a pure function of the edits.
 */
export function useChecklistEdits() {
  const { id } = useUser();
  const [{ store, load, change }] = useState(() =>
    createChecklistEdits(storedRecord(`checklistEdits:${id}`, AsyncStorage)),
  );

  useEffect(() => {
    load();
    return onStorageChange(load);
  }, [load]);

  return { ...useStore(store), change };
}
