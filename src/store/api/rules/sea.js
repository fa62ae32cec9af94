import { HOUR_MS, MINUTE_MS } from '../../../tools/dates'
import { getOfflineKey, OFFLINE_POLICY, selectSavedResponse } from '../../offlineCache'
import { api } from '../generated/endpoints'
import { prefetchForOffline } from '../prefetchForOffline'
import { useCachedQuery } from '../useCachedQuery'

const WARNING_POLL_INTERVAL_MS = 2 * MINUTE_MS
const PORT_POLL_INTERVAL_MS = 15 * MINUTE_MS
const MAX_SAVED_AGE_MS = 3 * HOUR_MS

export const filterPorts = (spots) => spots.filter(({ kind }) => kind === 'port')

export function useWarnings() {
  return useCachedQuery(api.endpoints.listWarnings, undefined, {
    offline: OFFLINE_POLICY.essential,
    pollingInterval: WARNING_POLL_INTERVAL_MS
  })
}

function usePortQuery(endpoint, portId) {
  return useCachedQuery(
    endpoint,
    { portId },
    { offline: OFFLINE_POLICY.essential, pollingInterval: PORT_POLL_INTERVAL_MS, skip: !portId }
  )
}

export const usePortTides = (portId) => usePortQuery(api.endpoints.getPortTides, portId)
export const usePortCurrent = (portId) => usePortQuery(api.endpoints.getPortCurrent, portId)
export const usePortWeather = (portId) => usePortQuery(api.endpoints.getPortWeather, portId)

/** Saves the warnings and every port's week for offline use, except what was saved recently. */
export const prefetchSeaData = () => async (dispatch, getState) => {
  const getSavedResponse = (endpoint, queryArgs) =>
    selectSavedResponse(getState(), getOfflineKey(endpoint, queryArgs))

  async function refreshIfOld(endpoint, queryArgs, policy) {
    const savedAt = getSavedResponse(endpoint, queryArgs)?.savedAt ?? 0
    if (Date.now() - savedAt < MAX_SAVED_AGE_MS) return
    await dispatch(prefetchForOffline(endpoint, queryArgs, policy))
  }

  const { listSpots, listWarnings, getPortTides, getPortCurrent, getPortWeather } = api.endpoints
  await refreshIfOld(listSpots, undefined, OFFLINE_POLICY.essential)
  const ports = filterPorts(getSavedResponse(listSpots, undefined)?.data.items ?? [])
  if (ports.length === 0) return

  await refreshIfOld(listWarnings, undefined, OFFLINE_POLICY.essential)
  // One port at a time, which leaves the connection to the screen in use.
  for (const { id: portId } of ports) {
    await Promise.all([
      refreshIfOld(getPortTides, { portId }, OFFLINE_POLICY.essential),
      refreshIfOld(getPortCurrent, { portId }, OFFLINE_POLICY.essential),
      refreshIfOld(getPortWeather, { portId }, OFFLINE_POLICY.public)
    ])
  }
}
