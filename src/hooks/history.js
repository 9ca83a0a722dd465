import usePagedQuery from './usePagedQuery';

/** A premises' reports and consulting records, newest first, and how many are still `unread`. */
export default function useHistory(premisesId, limit) {
  const query = usePagedQuery({
    queryKey: ['history', premisesId],
    path: `/api/premises/${encodeURIComponent(premisesId)}/history`,
    params: { limit },
    poll: true,
  });
  return { ...query, unread: query.data?.pages[0].unread ?? 0 };
}
