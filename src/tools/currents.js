// A current's `dirDeg` is where the water flows to. A wind's is where the air comes from.
import { getAngleDifference, normalizeDegrees } from './compass'
import { findSegmentIndex, getSegmentFraction, interpolateSmoothly } from './curves'
import { HOUR_MS, MINUTE_MS, toTimestamp } from './dates'
import { roundToDecimals } from './units'

const MAX_POINT_INTERVAL_MS = 8 * HOUR_MS
// Points further apart than this are the slacks and maxima of an event table, not samples.
const MAX_SAMPLE_INTERVAL_MS = 90 * MINUTE_MS
// Beyond the table's ends and in its gaps, the nearest point holds for this long.
const MAX_HOLD_MS = HOUR_MS
// A later slack water lies beyond a gap in the table.
const MAX_SLACK_WAIT_MS = 14 * HOUR_MS
const SLACK_SPEED_KN = 0.05
const STEEP_SEA_LIMITS = { windKn: 12, currentKn: 1, angleDeg: 45 }

const toRadians = (degrees) => (degrees * Math.PI) / 180

/** Averages directions as vectors. `weightedDirections` holds `[degrees, weight]` pairs. */
function averageDirections(weightedDirections) {
  let [east, north] = [0, 0]
  for (const [degrees, weight] of weightedDirections) {
    east += weight * Math.sin(toRadians(degrees))
    north += weight * Math.cos(toRadians(degrees))
  }
  return (Math.atan2(east, north) * 180) / Math.PI
}

/**
 * Converts the API's CurrentInfo items to a curve of signed knots. A value is positive when the
 * water flows towards `positiveDeg`, the northern end of the stream's axis.
 */
export function createCurrentCurve(items) {
  const flowingItems = items.filter(({ dirDeg }) => dirDeg !== null)
  // Doubling the angles makes opposite directions coincide.
  const axisDeg = averageDirections(flowingItems.map((item) => [2 * item.dirDeg, item.speedKn])) / 2
  const points = items.map(({ time, speedKn, dirDeg }) => ({
    time: toTimestamp(time),
    value: speedKn > 0 && getAngleDifference(dirDeg, axisDeg) > 90 ? -speedKn : speedKn,
    dirDeg
  }))
  return {
    points,
    positiveDeg: normalizeDegrees(axisDeg),
    negativeDeg: normalizeDegrees(axisDeg + 180)
  }
}

/** Returns signed knots, or null where the table has no data. */
export function getSignedSpeed({ points }, time) {
  const index = findSegmentIndex(points, time, MAX_POINT_INTERVAL_MS)
  if (index < 0) return null

  const [start, end] = [points[index], points[index + 1]]
  if (end.time - start.time > MAX_SAMPLE_INTERVAL_MS) {
    const quarterCycleAngle = (Math.PI / 2) * getSegmentFraction(start, end, time)
    if (start.value === 0) return end.value * Math.sin(quarterCycleAngle)
    if (end.value === 0) return start.value * Math.cos(quarterCycleAngle)
  }
  return interpolateSmoothly(points, index, time)
}

function createCurrent(signedSpeedKn, dirDeg) {
  const speedKn = Math.abs(signedSpeedKn)
  return speedKn < SLACK_SPEED_KN ? { speedKn: 0, dirDeg: null } : { speedKn, dirDeg }
}

/** Returns `{ speedKn, dirDeg }` at `time`, with a null `dirDeg` at slack water, or null. */
export function getCurrent(curve, time) {
  const index = findSegmentIndex(curve.points, time, MAX_POINT_INTERVAL_MS)
  if (index < 0) {
    const getDistance = (point) => Math.abs(point.time - time)
    const [nearestPoint] = curve.points
      .filter((point) => getDistance(point) <= MAX_HOLD_MS)
      .sort((first, second) => getDistance(first) - getDistance(second))
    return nearestPoint ? createCurrent(nearestPoint.value, nearestPoint.dirDeg) : null
  }

  const signedSpeedKn = getSignedSpeed(curve, time)
  const [start, end] = [curve.points[index], curve.points[index + 1]]
  const fraction = getSegmentFraction(start, end, time)
  const getWeight = (point, share) => (point.value * signedSpeedKn > 0 ? share : 0)
  const dirDeg = averageDirections([
    [start.dirDeg, getWeight(start, 1 - fraction)],
    [end.dirDeg, getWeight(end, fraction)]
  ])
  return createCurrent(signedSpeedKn, normalizeDegrees(Math.round(dirDeg)))
}

function findSlackTime(previous, point) {
  if (point.value === 0) return previous?.value === 0 ? null : point.time
  const isReversal = previous && previous.value * point.value < 0
  if (!isReversal || point.time - previous.time > MAX_POINT_INTERVAL_MS) return null
  const fraction = previous.value / (previous.value - point.value)
  return Math.round(previous.time + fraction * (point.time - previous.time))
}

function isPeak(points, index) {
  const [previous, point, next] = [points[index - 1], points[index], points[index + 1]]
  if (!previous || !next) return false
  const sign = Math.sign(point.value)
  return sign * point.value > sign * previous.value && sign * point.value >= sign * next.value
}

/** Lists each slack water and the strongest flow between two of them, in order of time. */
export function listCurrentEvents({ points }) {
  const events = []
  points.forEach((point, index) => {
    const slackTime = findSlackTime(points[index - 1], point)
    if (slackTime !== null) events.push({ type: 'slack', time: slackTime })
    if (!isPeak(points, index)) return

    const { time, value, dirDeg } = point
    const peak = { type: 'peak', time, speedKn: Math.abs(value), dirDeg }
    const lastEvent = events.at(-1)
    const isSameFlow = lastEvent?.type === 'peak' && time - lastEvent.time <= MAX_POINT_INTERVAL_MS
    if (!isSameFlow) events.push(peak)
    else if (peak.speedKn > lastEvent.speedKn) events[events.length - 1] = peak
  })
  return events
}

export function findNextSlack(events, now) {
  return events.find(
    ({ type, time }) => type === 'slack' && time > now && time - now <= MAX_SLACK_WAIT_MS
  )
}

/** Compares the speeds as they are displayed, with one decimal. */
export function isWindAgainstCurrent(wind, current) {
  if (wind?.dirDeg == null || current?.dirDeg == null) return false
  return (
    roundToDecimals(wind.speedKn, 1) >= STEEP_SEA_LIMITS.windKn &&
    roundToDecimals(current.speedKn, 1) >= STEEP_SEA_LIMITS.currentKn &&
    getAngleDifference(wind.dirDeg, current.dirDeg) <= STEEP_SEA_LIMITS.angleDeg
  )
}
