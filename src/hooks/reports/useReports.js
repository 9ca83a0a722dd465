import usePagedQuery from '../usePagedQuery';

/** Reports, newest first, as `items`. Takes premisesId, type, verdict, from, to and limit. */
export default function useReports(filters = {}, options = {}) {
  return usePagedQuery({
    queryKey: ['reports', 'list'],
    path: '/api/reports',
    params: filters,
    poll: true,
    ...options,
  });
}
