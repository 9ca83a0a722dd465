import { api } from '../../api/client';
import { useUser } from '../../stores/session';
import { useSubmission } from '../outbox/useDrafts';
import usePagedQuery from '../usePagedQuery';
import usePolledQuery from '../usePolledQuery';

const PATH = '/api/consulting-sessions';
const OVERVIEW_PATH = '/api/consulting-progress';
const LARGEST_PAGE = 500;

export const useLatestSession = (premisesId) =>
  usePolledQuery({
    queryKey: ['consulting-sessions', 'latest', premisesId],
    queryFn: ({ signal }) => api.get(PATH, { params: { premisesId, limit: 1 }, signal }),
    select: ({ items }) => items[0] ?? null,
  });

/** The query for a record. While a save of it waits on this device, its data is that save. */
export function useConsultingRecord(id) {
  const user = useUser();
  const submission = useSubmission(id);
  const waiting = submission?.state === 'queued' ? submission : null;
  const query = usePolledQuery({
    queryKey: ['consulting-sessions', 'record', id],
    queryFn: ({ signal }) => api.get(`${PATH}/${encodeURIComponent(id)}`, { signal }),
    enabled: !waiting,
  });
  const unsent = waiting ?? (submission?.state === 'refused' ? submission : null);
  if (!unsent) return query;
  const author = { officerId: user.id, officerName: user.displayName };
  const data = {
    ...unsent.content,
    ...author,
    id,
    versions: [],
    unsent: unsent.state,
    later: unsent.refusal?.current,
  };
  return { data, error: null, refetch: query.refetch };
}

/** The premises under consulting. Keyed as premises, since appointments change it too. */
export const useConsultingOverview = (status) =>
  usePagedQuery({
    queryKey: ['premises', 'consulting'],
    path: OVERVIEW_PATH,
    params: { status },
    poll: true,
  });

/** Every premises under consulting that the user may see, as the server has them now. */
export async function loadWholeOverview() {
  const rows = [];
  let cursor = null;
  do {
    const page = await api.get(OVERVIEW_PATH, { params: { cursor, limit: LARGEST_PAGE } });
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}
