import { api } from '../../api/client';
import usePolledQuery from '../usePolledQuery';

/** The four programmes at a premises, each with its status, visits and last recommendations. */
export const programmesQuery = (premisesId) => ({
  queryKey: ['premises', 'programmes', premisesId],
  queryFn: ({ signal }) =>
    api.get(`/api/premises/${encodeURIComponent(premisesId)}/programmes`, { signal }),
  select: ({ programmes }) => programmes,
  enabled: Boolean(premisesId),
});

export default function useProgrammes(premisesId) {
  return usePolledQuery(programmesQuery(premisesId));
}
