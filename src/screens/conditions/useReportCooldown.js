import { useSelector } from 'react-redux'

import { api, OFFLINE_POLICY, selectIsMember, useCachedQuery } from '../../store'
import { useClock } from '../../ui'

/** Returns the milliseconds until the member may report on the spot again; 0 means now. */
export function useReportCooldown(spotId) {
  const isMember = useSelector(selectIsMember)
  const { data, savedAt } = useCachedQuery(
    api.endpoints.getReportCooldown,
    { spotId },
    { offline: OFFLINE_POLICY.none, skip: !isMember }
  )
  return useClock((now) => {
    if (!data) return 0
    // The clock's last tick can be earlier than the response.
    const elapsedMs = Math.max(0, now - savedAt)
    return Math.max(0, data.remainingSeconds * 1000 - elapsedMs)
  })
}
