import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useIsSignedIn } from '../AppContext';

const POLL_INTERVALS_MS = { live: 3000, slow: 15_000 };

/**
 * A key starts with the topic of the socket hint that refreshes it.
 * `poll` is live or slow; `isPersisted` keeps the data across restarts; `isStaff` drops it on a 403.
 */
function useQueryOptions(
  queryKey,
  { poll, isPersisted, isStaff, isPublic, keepsPreviousData, enabled = true },
) {
  const isSignedIn = useIsSignedIn();
  return {
    queryKey,
    enabled: enabled && Boolean(isPublic || isSignedIn),
    // Screens that are covered, or on another tab, neither poll nor refetch.
    subscribed: useIsFocused(),
    refetchInterval: POLL_INTERVALS_MS[poll],
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    meta: { isPersisted, isStaff },
  };
}

export function useApiQuery(queryKey, fetchData, options = {}) {
  return useQuery({ ...useQueryOptions(queryKey, options), queryFn: () => fetchData() });
}

function selectItems(page) {
  return page.items;
}

/** For a list with one page. `data` is the array of items. */
export function useApiList(queryKey, fetchList, options = {}) {
  return useQuery({
    ...useQueryOptions(queryKey, options),
    queryFn: () => fetchList(),
    select: selectItems,
  });
}

function selectAllItems({ pages }) {
  return pages.flatMap(selectItems);
}

/** For a list with cursors. `data` is the array of the items loaded so far. */
export function useApiPages(queryKey, fetchPage, options = {}) {
  return useInfiniteQuery({
    ...useQueryOptions(queryKey, options),
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: selectAllItems,
  });
}
