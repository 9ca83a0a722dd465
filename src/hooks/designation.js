import { api } from '../api/client';
import { decisionsAt, designationPath } from '../api/designation';
import { premisesById } from '../api/premises';
import { useOlderEntries } from './queries';
import { queryClient } from './queryClient';
import { refreshAfter } from './refreshAfter';

export const useOlderDecisions = ({ id, designationCursor }) =>
  useOlderEntries(decisionsAt(id), designationCursor);

/** Resolves to the premises. A conflict's refusal, too, brings the screen up to date. */
export async function decideDesignation(premisesId, decision) {
  function show(premises) {
    queryClient.setQueryData(premisesById(premisesId).queryKey, premises);
    refreshAfter('premises');
    return premises;
  }
  return api.put(designationPath(premisesId), decision).then(show, (error) => {
    if (error.body?.current) show(error.body.current);
    throw error;
  });
}
