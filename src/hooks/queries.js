import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { startTransition, useEffect, useState } from 'react';
import { api } from '../api/client';
import { showToast } from '../stores/toast';
import { errorText } from '../utils/i18n/errorText';

export const POLL_MS = 15_000;

/** Options for an answer that is of use only while it is shown. */
export const UNKEPT = { gcTime: 0, retry: false, meta: { persist: false } };

// `useIsFocused` would draw the screen being left once more before the new one could show.
function useSettledFocus() {
  const navigation = useNavigation();
  const [focused, setFocused] = useState(navigation.isFocused);
  useEffect(() => {
    const follow = () => startTransition(() => setFocused(navigation.isFocused()));
    follow();
    const stops = ['focus', 'blur'].map((event) => navigation.addListener(event, follow));
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return focused;
}

/** Earlier screens stay mounted under the current one. They rest, and catch up on return. */
export function usePolling(poll = true) {
  const focused = useSettledFocus();
  return { subscribed: focused, refetchInterval: poll && POLL_MS };
}

/** react-query's options for a resource of api/, which is `{queryKey, path, params}`. */
export const queryOf = ({ path, params, ...options }) => ({
  queryFn: ({ signal }) => api.get(path, { params, signal }),
  ...options,
});

export const usePolledQuery = (resource) => useQuery({ ...usePolling(), ...queryOf(resource) });

/** A list of the API, page by page. `items` holds every page so far, of the list `listKey`. */
export function usePagedQuery({ queryKey, path, params = {}, poll = false, ...options }) {
  const query = useInfiniteQuery({
    queryKey: [...queryKey, params],
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...usePolling(poll),
    ...options,
  });
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  return { ...query, items, listKey: JSON.stringify(params) };
}

/** The rest of a history whose latest entries came with its record. It loads when asked for more. */
export function useOlderEntries(resource, cursor) {
  const query = usePagedQuery({
    ...resource,
    queryKey: [...resource.queryKey, cursor],
    initialPageParam: cursor,
    enabled: false,
    meta: { persist: false },
  });
  return {
    items: query.items,
    hasNextPage: query.data ? query.hasNextPage : Boolean(cursor),
    isFetchingNextPage: query.isFetching,
    async fetchNextPage() {
      const { error } = await query.fetchNextPage();
      if (error) showToast(errorText(error), 'fail');
    },
  };
}
