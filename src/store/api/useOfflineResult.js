import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import {
  getOfflineKey,
  OFFLINE_POLICY,
  responseDeleted,
  responseSaved,
  selectSavedResponse
} from '../offlineCache'
import { selectIsForeground, selectIsOnline } from '../runtime'

const REFRESH_AFTER_MS = 30_000

/** True while the screen is focused and the app is in the foreground and online. */
export function useIsScreenActive() {
  const isFocused = useIsFocused()
  const canFetch = useSelector((state) => selectIsForeground(state) && selectIsOnline(state))
  return isFocused && canFetch
}

/** Refetches a failed or stale `result` whenever the screen becomes active. */
function useRefreshOnActivation(result, isActive) {
  const refreshIfStale = useEffectEvent(() => {
    const isStale = Date.now() - result.fulfilledTimeStamp > REFRESH_AFTER_MS
    if (!result.isUninitialized && !result.isFetching && (result.isError || isStale)) {
      result.refetch()
    }
  })
  useEffect(() => {
    if (isActive) refreshIfStale()
  }, [isActive])
}

/** Saves the data of an RTK Query `result`, and substitutes the saved data while it has none. */
export function useOfflineResult(result, { endpoint, queryArgs, offline, skip, isActive, trim }) {
  const dispatch = useDispatch()
  const key = getOfflineKey(endpoint, queryArgs)
  const { currentData, fulfilledTimeStamp, error } = result
  const isGone = error?.status === 404
  const savedResponse = useSelector((state) =>
    skip || currentData ? undefined : selectSavedResponse(state, key)
  )

  useEffect(() => {
    if (isGone) {
      dispatch(responseDeleted(key))
    } else if (currentData && offline !== OFFLINE_POLICY.none) {
      const data = trim ? trim(currentData) : currentData
      dispatch(responseSaved({ key, data, policy: offline, savedAt: fulfilledTimeStamp }))
    }
  }, [dispatch, key, currentData, fulfilledTimeStamp, isGone, offline, trim])

  useRefreshOnActivation(result, isActive)

  return {
    data: isGone || skip ? undefined : (currentData ?? savedResponse?.data),
    savedAt: currentData ? fulfilledTimeStamp : savedResponse?.savedAt,
    error,
    isFetching: result.isFetching,
    refetch: result.refetch
  }
}
