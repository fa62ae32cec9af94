import { HOUR_MS, toTimestamp } from './dates'

// The Douglas sea scale (WMO code 3700): the highest wave of each degree, in metres.
const MAX_WAVE_HEIGHT_BY_SEA_STATE = {
  calm: 0.1,
  smooth: 0.5,
  slight: 1.25,
  moderate: 2.5,
  rough: 4,
  veryRough: 6,
  high: 9,
  veryHigh: 14,
  phenomenal: Infinity
}
// A forecast from a table can have a point every third hour.
const MAX_POINT_AGE_MS = 3 * HOUR_MS

export function getSeaState(waveHeightM) {
  return Object.keys(MAX_WAVE_HEIGHT_BY_SEA_STATE).find(
    (seaState) => waveHeightM <= MAX_WAVE_HEIGHT_BY_SEA_STATE[seaState]
  )
}

/** Returns the forecast point of the running hour, or else the nearest one within three hours. */
export function findWeatherPoint(points, now) {
  const nearbyPoints = points.filter(
    ({ time }) => Math.abs(now - toTimestamp(time)) < MAX_POINT_AGE_MS
  )
  return nearbyPoints.findLast(({ time }) => toTimestamp(time) <= now) ?? nearbyPoints[0]
}
