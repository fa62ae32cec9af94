import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { prefetchSeaData, selectIsForeground, selectIsOnline } from '../../store'

// Lets the first screen load before the background requests start.
const PREFETCH_DELAY_MS = 5000

/** Keeps the sea data available offline, whether or not the Sea tab is ever opened. */
export function SeaPrefetcher() {
  const dispatch = useDispatch()
  const canFetch = useSelector((state) => selectIsForeground(state) && selectIsOnline(state))

  useEffect(() => {
    if (!canFetch) return undefined
    const timeoutId = setTimeout(() => dispatch(prefetchSeaData()), PREFETCH_DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [canFetch, dispatch])

  return null
}
