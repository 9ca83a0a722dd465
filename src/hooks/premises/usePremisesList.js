import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { searchTermOf } from '../../../rules/premises/search.js';
import { passesFilters } from '../../../rules/premises/views.js';
import useDueLines from '../assessments/useDueLines';
import useOfflineCopy from './useOfflineCopy';
import usePagedQuery from '../usePagedQuery';

const SEARCH_KEPT_MS = 60_000;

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
export default function usePremisesList({ search = '', view, designation, consultingStatus }) {
  const term = searchTermOf(search);
  const query = usePagedQuery({
    queryKey: ['premises', 'list'],
    path: '/api/premises',
    params: { q: term, view, designation, consultingStatus },
    placeholderData: keepPreviousData,
    gcTime: SEARCH_KEPT_MS,
    meta: { persist: false },
  });
  const error = useLastError(query);
  const lines = useDueLines();
  const copy = useOfflineCopy();
  const answered = query.isSuccess && !query.isPlaceholderData;
  const source = answered ? null : copy?.premises;

  const items = useMemo(() => {
    const filters = { view, designation, consultingStatus };
    return source?.filter(
      (premises) => premises.searchKey.includes(term) && passesFilters(premises, filters, lines),
    );
  }, [source, term, view, designation, consultingStatus, lines]);

  if (!items) return { ...query, term, total: query.data?.pages[0].total };
  const fromCopy = { items, data: items, total: items.length, dataUpdatedAt: copy.savedAt };
  return { ...query, ...fromCopy, term, error, isOffline: Boolean(error), hasNextPage: false };
}
