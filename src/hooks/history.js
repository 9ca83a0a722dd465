import { historyAt } from '../api/history';
import { usePagedQuery } from './queries';

/** A premises' reports and consulting records, newest first, and how many are still `unread`. */
export function useHistory(premisesId, limit) {
  const query = usePagedQuery({ ...historyAt(premisesId), params: { limit }, poll: true });
  return { ...query, unread: query.data?.pages[0].unread ?? 0 };
}
