import { COMPASS_POINTS, DEGREES_PER_POINT, getAngleDifference, getPointDegrees } from './compass'
import { HOUR_MS, toTimestamp, toWallClock } from './dates'

export const MAX_ALERT_COUNT = 10

/** The values of `activeDays` in display order. 0 is Sunday. */
export const WEEK_DAYS = [1, 2, 3, 4, 5, 6, 0]

function matchesDirection(directions, dirDeg) {
  const isNear = (point) => getAngleDifference(getPointDegrees(point), dirDeg) <= DEGREES_PER_POINT
  return directions.length === 0 || directions.some(isNear)
}

function matchesHour({ fromHour, toHour }, hour) {
  if (fromHour === null) return true
  return fromHour < toHour ? hour >= fromHour && hour < toHour : hour >= fromHour || hour < toHour
}

/** Applies the server's firing conditions to one forecast point. */
export function matchesAlert(alert, { time, speedKn, dirDeg }, timeZone) {
  const wallClock = toWallClock(time, timeZone)
  return (
    speedKn >= alert.minKn &&
    speedKn <= (alert.maxKn ?? Infinity) &&
    matchesDirection(alert.directions, dirDeg) &&
    alert.activeDays.includes(wallClock.getDay()) &&
    matchesHour(alert, wallClock.getHours())
  )
}

/** Returns the `{ start, end }` timestamps of the next run of matching hourly points, or null. */
export function findNextMatch(alert, forecastPoints, now, timeZone) {
  const matchingTimes = forecastPoints
    .filter((point) => matchesAlert(alert, point, timeZone))
    .map((point) => toTimestamp(point.time))
    .filter((time) => time + HOUR_MS > now)
  if (matchingTimes.length === 0) return null
  const lastTime = matchingTimes.find((time, index) => matchingTimes[index + 1] !== time + HOUR_MS)
  return { start: matchingTimes[0], end: lastTime + HOUR_MS }
}

/** Groups the `selectedValues` that are adjacent in `orderedValues`. */
export function groupAdjacentValues(orderedValues, selectedValues) {
  const groups = []
  orderedValues.forEach((value, index) => {
    if (!selectedValues.includes(value)) return
    if (selectedValues.includes(orderedValues[index - 1])) groups[groups.length - 1].push(value)
    else groups.push([value])
  })
  return groups
}

/** Groups adjacent compass points clockwise. A group may span north. */
export function groupDirections(directions) {
  const startIndex = COMPASS_POINTS.findLastIndex((point) => !directions.includes(point)) + 1
  const points = [...COMPASS_POINTS.slice(startIndex), ...COMPASS_POINTS.slice(0, startIndex)]
  return groupAdjacentValues(points, directions)
}

/** Adds `value` to the selection or removes it, keeping the order of `orderedValues`. */
export function toggleValue(orderedValues, selectedValues, value) {
  return orderedValues.filter((item) => selectedValues.includes(item) !== (item === value))
}
