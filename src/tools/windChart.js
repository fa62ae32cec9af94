import { convertFromKnots, convertToKnots } from './units'

const MIN_AXIS_KNOTS = 15
const AXIS_HEADROOM = 1.15
const MAX_TICK_COUNT = 4
const TICK_STEPS = [2, 5, 10, 20, 50, 100]

/** Returns `{ height, ticks, getY }` for a chart of `points`, with round ticks in `unit`. */
export function createSpeedAxis(points, unit, height) {
  const speeds = points.flatMap((point) => [point.speedKn, point.gustKn ?? 0])
  const maxKn = Math.max(MIN_AXIS_KNOTS, ...speeds) * AXIS_HEADROOM
  const getY = (speedKn) => height * (1 - speedKn / maxKn)

  // No tick lies in the headroom, where its label would be cut off.
  const highestTick = convertFromKnots(maxKn / (1 + (AXIS_HEADROOM - 1) / 2), unit)
  const step = TICK_STEPS.find((size) => Math.floor(highestTick / size) <= MAX_TICK_COUNT)
  const ticks = Array.from({ length: Math.floor(highestTick / step) }, (_, index) => {
    const value = (index + 1) * step
    return { value, y: getY(convertToKnots(value, unit)) }
  })
  return { height, ticks, getY }
}

/** Splits `points` into runs, at each step in x above `maxStep` and at each null y. */
export function splitAtGaps(points, maxStep) {
  const runs = []
  points.forEach((point, index) => {
    if (point.y === null) return
    const previous = points[index - 1]
    const isConnected = previous && previous.y !== null && point.x - previous.x <= maxStep
    if (isConnected) runs.at(-1).push(point)
    else runs.push([point])
  })
  return runs
}

const formatPoint = (x, y) => `${x.toFixed(1)} ${y.toFixed(1)}`

/** A peak or a trough gets a flat tangent, so the curve never exceeds the data. */
function getSlope(points, index) {
  const { x, y } = points[index]
  const previous = points[index - 1]
  const next = points[index + 1]
  if (!previous || !next) return 0
  const slopeBefore = (y - previous.y) / (x - previous.x)
  const slopeAfter = (next.y - y) / (next.x - x)
  if (slopeBefore * slopeAfter <= 0) return 0
  return (2 * slopeBefore * slopeAfter) / (slopeBefore + slopeAfter)
}

/** Returns the SVG path of a smooth curve through `points`. One point gives a dot. */
export function buildCurvePath(points) {
  const segments = points.slice(1).map((end, index) => {
    const start = points[index]
    const handleLength = (end.x - start.x) / 3
    const controlPoints = [
      formatPoint(start.x + handleLength, start.y + getSlope(points, index) * handleLength),
      formatPoint(end.x - handleLength, end.y - getSlope(points, index + 1) * handleLength)
    ]
    return `C${controlPoints.join(' ')} ${formatPoint(end.x, end.y)}`
  })
  return `M${formatPoint(points[0].x, points[0].y)}h0${segments.join('')}`
}

export function buildAreaPath(points, baselineY) {
  return `${buildCurvePath(points)}V${baselineY}H${points[0].x.toFixed(1)}Z`
}
