import { OFFLINE_POLICY } from '../offlineCache'
import { useIsScreenActive, useOfflineResult } from './useOfflineResult'

/**
 * Runs a query for a screen. Saved data is returned at once, and polling runs only while the
 * screen is active. Returns `{ data, savedAt, error, isFetching, refetch }`.
 */
export function useCachedQuery(endpoint, queryArgs, options = {}) {
  const { offline = OFFLINE_POLICY.private, pollingInterval = 0, skip = false } = options
  const isActive = useIsScreenActive()
  const result = endpoint.useQuery(queryArgs, {
    skip,
    pollingInterval: isActive ? pollingInterval : 0
  })
  return useOfflineResult(result, { endpoint, queryArgs, offline, skip, isActive })
}
