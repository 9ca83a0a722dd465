import { useQuery } from '@tanstack/react-query';
import { api } from '../api/client';
import { NEIGHBOURHOOD_OFFICER_PATH, neighbourhoodList, officerList } from '../api/premises';
import { useAdminChange } from './admin';
import { queryOf } from './queries';

export const useOfficers = () => useQuery(queryOf(officerList));

export const useNeighbourhoods = () => useQuery(queryOf(neighbourhoodList));

export const useAssignNeighbourhood = () =>
  useAdminChange((assignment) => api.put(NEIGHBOURHOOD_OFFICER_PATH, assignment), 'premises');
