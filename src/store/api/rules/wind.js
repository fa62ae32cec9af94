import { MINUTE_MS } from '../../../tools/dates'
import { getOfflineKey, OFFLINE_POLICY, selectSavedResponse } from '../../offlineCache'
import { api } from '../generated/endpoints'
import { useCachedQuery } from '../useCachedQuery'

const READING_POLL_INTERVAL_MS = 30_000
const FORECAST_POLL_INTERVAL_MS = 15 * MINUTE_MS

/** Selects what `useCachedQuery(endpoint)` shows, without subscribing to the whole response. */
function createResponseSelector(endpoint) {
  const selectQuery = endpoint.select()
  const offlineKey = getOfflineKey(endpoint, undefined)
  return (state) => selectQuery(state).data ?? selectSavedResponse(state, offlineKey)?.data
}

const selectSpotPage = createResponseSelector(api.endpoints.listSpots)

export const selectSpots = (state) => selectSpotPage(state)?.items

export const selectRegionForecast = createResponseSelector(api.endpoints.getRegionForecast)

export function selectLatestReading(state, spotId) {
  return selectSpots(state)?.find((spot) => spot.id === spotId)?.latestReading ?? null
}

export function selectForecastSeries(state, spotId) {
  return selectRegionForecast(state)?.items.find((series) => series.spotId === spotId)
}

/** Every spot with its latest reading. `data` is the array of spots, sorted by name. */
export function useSpots() {
  const query = useCachedQuery(api.endpoints.listSpots, undefined, {
    offline: OFFLINE_POLICY.essential,
    pollingInterval: READING_POLL_INTERVAL_MS
  })
  return { ...query, data: query.data?.items }
}

export function useRegionForecast() {
  return useCachedQuery(api.endpoints.getRegionForecast, undefined, {
    offline: OFFLINE_POLICY.essential,
    pollingInterval: FORECAST_POLL_INTERVAL_MS
  })
}

export function useSpotWind(spotId) {
  return useCachedQuery(
    api.endpoints.getSpotWind,
    { spotId },
    { offline: OFFLINE_POLICY.public, pollingInterval: READING_POLL_INTERVAL_MS }
  )
}

export function useSpotForecast(spotId) {
  return useCachedQuery(
    api.endpoints.getSpotForecast,
    { spotId },
    { offline: OFFLINE_POLICY.public, pollingInterval: FORECAST_POLL_INTERVAL_MS }
  )
}
