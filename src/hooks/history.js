import { historyAt } from '../api/history';
import { usePagedQuery } from './queries';

/** A premises' reports and consulting records, newest first. */
export const useHistory = (premisesId, limit) =>
  usePagedQuery({ ...historyAt(premisesId), params: { limit }, poll: true });
