import { useQuery } from '@tanstack/react-query';
import { areaSummary, categoryList, figureList } from '../api/summary';
import { queryOf, usePagedQuery, usePolling } from './queries';

// Each reads the whole district, so they follow live signals and do not poll as well.
export const useSummary = (filters, enabled) =>
  useQuery({ ...usePolling(false), ...queryOf(areaSummary(filters)), enabled });

export const useFigureList = (params) =>
  usePagedQuery({ ...figureList, params, meta: { persist: false } });

export const useCategories = () => useQuery(queryOf(categoryList));
