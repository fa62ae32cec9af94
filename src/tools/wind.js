import { HOUR_MS, MINUTE_MS, toTimestamp } from './dates'
import { roundToDecimals } from './units'

const MAX_READING_AGE_MINUTES = 60
const MAX_FORECAST_AGE_MS = 6 * HOUR_MS

/** Returns the key in WIND_BAND_COLORS for a speed in knots. */
export function getWindBand(speedKn) {
  const roundedKn = roundToDecimals(speedKn, 1)
  if (roundedKn < 12) return 'light'
  if (roundedKn < 20) return 'moderate'
  return roundedKn <= 30 ? 'strong' : 'veryStrong'
}

export function isReadingOutdated(readingTime, now) {
  return Math.floor((now - toTimestamp(readingTime)) / MINUTE_MS) > MAX_READING_AGE_MINUTES
}

export const isForecastOutdated = (issuedAt, now) =>
  now - toTimestamp(issuedAt) > MAX_FORECAST_AGE_MS
