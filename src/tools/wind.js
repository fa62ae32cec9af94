import { HOUR_MS, MINUTE_MS, toTimestamp } from './dates'
import { roundToDecimals } from './units'

export const BAND_LIMITS_KN = { moderate: 12, strong: 20, veryStrong: 30 }

const MAX_READING_AGE_MINUTES = 60
const MAX_FORECAST_AGE_MS = 6 * HOUR_MS

/** Returns the key in WIND_BAND_COLORS for a speed in knots. */
export function getWindBand(speedKn) {
  const roundedKn = roundToDecimals(speedKn, 1)
  if (roundedKn < BAND_LIMITS_KN.moderate) return 'light'
  if (roundedKn < BAND_LIMITS_KN.strong) return 'moderate'
  return roundedKn <= BAND_LIMITS_KN.veryStrong ? 'strong' : 'veryStrong'
}

export function isReadingOutdated(readingTime, now) {
  return Math.floor((now - toTimestamp(readingTime)) / MINUTE_MS) > MAX_READING_AGE_MINUTES
}

export const isForecastOutdated = (issuedAt, now) =>
  now - toTimestamp(issuedAt) > MAX_FORECAST_AGE_MS

/** Returns the later of two readings, either of which may be missing. */
export function getNewerReading(first, second) {
  if (!first || !second) return first ?? second ?? null
  return toTimestamp(second.time) > toTimestamp(first.time) ? second : first
}

/** Returns `spots` from the strongest current reading down; then outdated; then without any. */
export function sortSpotsByLiveWind(spots, now) {
  function getRank({ latestReading }) {
    if (!latestReading) return -2
    return isReadingOutdated(latestReading.time, now) ? -1 : latestReading.speedKn
  }
  return [...spots].sort((first, second) => getRank(second) - getRank(first))
}
