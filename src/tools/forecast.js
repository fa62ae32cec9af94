import { HOUR_MS, toCalendarDate, toTimestamp } from './dates'

export const getStartOfHour = (timestamp) => Math.floor(timestamp / HOUR_MS) * HOUR_MS

/** Returns the point at `time` of one spot's `series` in a region forecast, or null. */
export function getSeriesPoint(series, startTime, time) {
  const index = (time - toTimestamp(startTime)) / HOUR_MS
  const speedKn = series?.speedKn[index]
  if (speedKn == null) return null
  return { time, speedKn, gustKn: series.gustKn[index], dirDeg: series.dirDeg[index] }
}

export function listSeriesPoints(series, startTime) {
  return series.speedKn
    .map((_, index) => getSeriesPoint(series, startTime, toTimestamp(startTime) + index * HOUR_MS))
    .filter(Boolean)
}

/** Returns the hours from `currentHour` through the last one that any spot has a value for. */
export function listForecastHours(regionForecast, currentHour) {
  if (!regionForecast) return []
  const lastIndexes = regionForecast.items.map(({ speedKn }) =>
    speedKn.findLastIndex((speed) => speed !== null)
  )
  const endTime = toTimestamp(regionForecast.startTime) + Math.max(-1, ...lastIndexes) * HOUR_MS
  const hourCount = Math.max(0, (endTime - currentHour) / HOUR_MS + 1)
  return Array.from({ length: hourCount }, (_, index) => currentHour + index * HOUR_MS)
}

/** Returns the time of the oldest model run in use, or null without a forecast. */
export function getOldestIssueTime(regionForecast) {
  const issueTimes = regionForecast?.items.map((series) => toTimestamp(series.issuedAt)) ?? []
  return issueTimes.length > 0 ? Math.min(...issueTimes) : null
}

/** Splits time-ordered `points` into `{ date, startIndex, points }` by the days of `timeZone`. */
export function groupPointsByDay(points, timeZone) {
  const days = []
  points.forEach((point, index) => {
    const date = toCalendarDate(point.time, timeZone)
    if (days.at(-1)?.date !== date) days.push({ date, startIndex: index, points: [] })
    days.at(-1).points.push(point)
  })
  return days
}

/** Returns the first point with the highest mean speed, or null. */
export function findPeakPoint(points) {
  return points.reduce((peak, point) => (peak?.speedKn >= point.speedKn ? peak : point), null)
}
