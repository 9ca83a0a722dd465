import { api } from '../api/client';
import { designationPath } from '../api/designation';
import { premisesById } from '../api/premises';
import { queryClient } from './queryClient';
import { refreshAfter } from './refreshAfter';

export async function decideDesignation(premisesId, decision) {
  const premises = await api.put(designationPath(premisesId), decision);
  queryClient.setQueryData(premisesById(premisesId).queryKey, premises);
  refreshAfter('premises');
}
