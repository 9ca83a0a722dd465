import { dashboard, today } from '../api/dashboard';
import { usePolledQuery } from './queries';

export const useDashboard = () => usePolledQuery(dashboard);

export const useToday = () => usePolledQuery(today);
