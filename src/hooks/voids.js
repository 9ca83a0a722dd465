import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../api/client';
import { copyPath, recentVoids, voidPath, voidPreview, voidRequestPath } from '../api/voids';
import { reportError } from '../platform/crashReports';
import newId from '../platform/newId';
import { deliveriesOf } from '../stores/deliveries';
import { useUser } from '../stores/session';
import { useDraftActions } from './outbox';
import { queryOf } from './queries';
import { queryClient } from './queryClient';
import { refreshAfter } from './refreshAfter';

/** How the premises stands, and would stand after voiding or restoring. Never an earlier answer. */
export const useVoidPreview = (subject, id) =>
  useQuery({ ...queryOf(voidPreview(subject, id)), gcTime: 0, meta: { persist: false } });

// With a reason it does the thing, and without one undoes it. It ends once the screens show that,
// by when its button is gone, so `onDone` is given here and not to `mutate`.
const useSwitch = (path, changed, onDone) =>
  useMutation({
    mutationFn: (reason) => (reason ? api.post(path, { reason }) : api.delete(path)),
    onSuccess: () => refreshAfter(...changed).then(onDone),
  });

export const useVoid = (subject, id, onDone) =>
  useSwitch(voidPath(subject, id), [subject, 'voids'], onDone);

export const useVoidRequest = (id, onDone) => useSwitch(voidRequestPath(id), ['reports'], onDone);

/** Takes a premises' id, and gives the id of the draft that this device then holds. */
export function useCopyReport(reportId) {
  const { checkDrafts } = useDraftActions();
  // One id for each premises, so that a second try after a lost reply makes no second draft.
  const [draftIds] = useState(() => new Map());
  return useMutation({
    async mutationFn(premisesId) {
      if (!draftIds.has(premisesId)) draftIds.set(premisesId, newId());
      const id = draftIds.get(premisesId);
      await api.post(copyPath(reportId), { id, premisesId });
      await checkDrafts();
      draftIds.delete(premisesId);
      return id;
    },
  });
}

// What is on screen is fetched again instead, by the same signal that brought the news.
function dropKept(ids, user) {
  function names({ queryKey, state }) {
    const text = queryKey[0] !== 'photos' && JSON.stringify(state.data);
    return Boolean(text) && ids.some((id) => text.includes(id));
  }
  queryClient.removeQueries({ type: 'inactive', predicate: names });
  // A restore would otherwise bring them back as if never voided.
  deliveriesOf(user.id).forgetRecords(ids).catch(reportError);
  // An operator may no longer see its photos, and is not told which those were.
  if (user.role === 'operator') queryClient.removeQueries({ queryKey: ['photos'] });
}

/** Drops what this device keeps of each record that it learns was voided. */
export function useDropVoided() {
  const user = useUser();
  async function queryFn({ signal }) {
    const { items } = await api.get(recentVoids.path, { signal });
    const known = new Map(queryClient.getQueryData(recentVoids.queryKey));
    const news = items.filter(({ id, voidedAt }) => known.get(id) !== voidedAt);
    if (news.length > 0)
      dropKept(
        news.map(({ id }) => id),
        user,
      );
    return items.map(({ id, voidedAt }) => [id, voidedAt]);
  }
  useQuery({ queryKey: recentVoids.queryKey, queryFn, notifyOnChangeProps: [] });
}
