import { api } from '../api/client';
import usePolledQuery from './usePolledQuery';

export default function useDashboard() {
  return usePolledQuery({
    queryKey: ['dashboard'],
    queryFn: ({ signal }) => api.get('/api/dashboard', { signal }),
  });
}
