import { dashboard } from '../api/dashboard';
import { usePolledQuery } from './queries';

export const useDashboard = () => usePolledQuery(dashboard);
