import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { startOfDay } from '../../rules/calendar.js';
import { bestMatches, searchFor } from '../../rules/premises/search.js';
import { dueLines, inOrderOfView, passesFilters } from '../../rules/premises/views.js';
import { api } from '../api/client';
import { findingsAt, premisesById, premisesList } from '../api/premises';
import { templateQuery } from './checklists';
import { orOfflineCopy, useOfflineCopy, useOfflineFindings } from './offlineCopy';
import { usePagedQuery, usePolledQuery } from './queries';
import { queryClient } from './queryClient';
import useFormat from './useFormat';

const SEARCH_CACHED_MS = 60_000;

// Each new search starts with no error, which would make the offline notice blink.
function useLastError({ error, isPending, isPlaceholderData }) {
  const [last, setLast] = useState(null);
  if (!isPending && !isPlaceholderData && error !== last) setLast(error);
  return last;
}

/**
 * The paged query for premises that match, with their `total` where it is known. Until the server
 * answers, and when it cannot, the same search runs on the device's copy (then `isOffline`).
 */
export function usePremisesList({ search = '', ...filters }) {
  const term = search.trim();
  const query = usePagedQuery({
    ...premisesList,
    params: { q: term, ...filters },
    placeholderData: keepPreviousData,
    gcTime: SEARCH_CACHED_MS,
    meta: { persist: false },
  });
  const error = useLastError(query);
  const lines = useDueLines();
  const copy = useOfflineCopy();
  const answered = query.isSuccess && !query.isPlaceholderData;
  // The copy holds no closed premises.
  const source = answered || filters.closed ? null : copy?.premises;

  const wanted = searchFor(term);
  const found =
    source && bestMatches(source, wanted).filter((one) => passesFilters(one, filters, lines));
  const items = found && !wanted ? inOrderOfView(found, filters.view, lines) : found;

  if (!items) return { ...query, term, total: query.data?.pages[0].total };
  const fromCopy = { items, data: items, total: items.length, dataUpdatedAt: copy.savedAt };
  return { ...query, ...fromCopy, term, error, isOffline: Boolean(error), hasNextPage: false };
}

/** Today's lines for `dueReasons`. */
export function useDueLines() {
  const { today, timeZone } = useFormat();
  return dueLines(startOfDay(today(), timeZone), timeZone);
}

/** The query for one premises. An officer's offline copy stands in, without `designationHistory`. */
export function usePremises(id) {
  const query = usePolledQuery({ ...premisesById(id), enabled: Boolean(id) });
  const copy = useOfflineCopy();
  const found = copy?.premises.find((premises) => premises.id === id);
  // A history from before the last change would give an earlier decision's reason for the present one.
  const details = query.data?.revision === found?.revision && query.data;
  return orOfflineCopy(query, found && { ...details, ...found }, copy?.savedAt);
}

async function fetchFindings(premisesId, signal) {
  const findings = await api.get(findingsAt(premisesId).path, { signal });
  for (const report of [findings.officer, findings.self]) {
    if (report) queryClient.prefetchQuery(templateQuery(report.templateVersion));
  }
  return findings;
}

/** The query for `{officer, self}`: the latest answers of each side, or null. */
export function useLastFindings(premisesId) {
  const query = useQuery({
    queryKey: findingsAt(premisesId).queryKey,
    queryFn: ({ signal }) => fetchFindings(premisesId, signal),
    enabled: Boolean(premisesId),
  });
  const { stored, savedAt } = useOfflineFindings(premisesId);
  return orOfflineCopy(query, stored, savedAt);
}
