import { api } from '../api/client';
import { queryClient } from './queryClient';
import { refreshAfter } from './refreshAfter';
import { premisesKey } from './premises/usePremises';

export default async function decideDesignation(premisesId, decision) {
  const premises = await api.put(`/api/premises/${premisesId}/designation`, decision);
  queryClient.setQueryData(premisesKey(premisesId), premises);
  refreshAfter('premises');
}
