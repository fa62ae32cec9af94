import { useMemo } from 'react'

import { OFFLINE_POLICY } from '../offlineCache'
import { useIsScreenActive, useOfflineResult } from './useOfflineResult'

const SAVED_PAGE_COUNT = 2

const keepFirstPages = ({ pages }) => ({ pages: pages.slice(0, SAVED_PAGE_COUNT) })

/** `useCachedQuery` for an endpoint from `createPagedEndpoint`. `data` is the array of items. */
export function usePagedQuery(endpoint, queryArgs, options = {}) {
  const { offline = OFFLINE_POLICY.private, pollingInterval = 0, skip = false } = options
  const isActive = useIsScreenActive()
  const result = endpoint.useInfiniteQuery(queryArgs, {
    skip,
    pollingInterval: isActive ? pollingInterval : 0
  })
  const query = useOfflineResult(result, {
    endpoint,
    queryArgs,
    offline,
    skip,
    isActive,
    trim: keepFirstPages
  })
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data])

  function fetchNextPage() {
    if (result.hasNextPage && !result.isFetching) result.fetchNextPage()
  }

  return { ...query, data: items, fetchNextPage, isFetchingNextPage: result.isFetchingNextPage }
}
