// A curve is a list of `{ time, value }` in ascending order of time (epoch milliseconds).

/** Returns the index of the point that starts the segment around `time`, or -1 in a gap. */
export function findSegmentIndex(points, time, maxGapMs) {
  const index = Math.min(
    points.findLastIndex((point) => point.time <= time),
    points.length - 2
  )
  if (index < 0) return -1
  const [start, end] = [points[index], points[index + 1]]
  return time <= end.time && end.time - start.time <= maxGapMs ? index : -1
}

export const getSegmentFraction = (start, end, time) =>
  (time - start.time) / (end.time - start.time)

const getSecantSlope = (start, end) => (end.value - start.value) / (end.time - start.time)

/** The harmonic mean of the neighbouring slopes, which keeps the curve from overshooting. */
function getSlope(points, index) {
  const [previous, point, next] = [points[index - 1], points[index], points[index + 1]]
  const slopeBefore = previous ? getSecantSlope(previous, point) : getSecantSlope(point, next)
  const slopeAfter = next ? getSecantSlope(point, next) : slopeBefore
  const product = slopeBefore * slopeAfter
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0
}

/** Evaluates the monotone cubic through `points` in the segment that starts at `index`. */
export function interpolateSmoothly(points, index, time) {
  const [start, end] = [points[index], points[index + 1]]
  const fraction = getSegmentFraction(start, end, time)
  const remainder = 1 - fraction
  const slopeTerm = remainder * getSlope(points, index) - fraction * getSlope(points, index + 1)
  return (
    start.value +
    (end.value - start.value) * fraction ** 2 * (3 - 2 * fraction) +
    fraction * remainder * slopeTerm * (end.time - start.time)
  )
}

/** Samples `getValue(time)`, which is null where data is missing. Returns the unbroken runs. */
export function sampleCurve(getValue, startTime, endTime, stepMs) {
  const runs = [[]]
  for (let time = startTime; time <= endTime; time += stepMs) {
    const value = getValue(time)
    if (value === null) runs.push([])
    else runs.at(-1).push({ time, value })
  }
  return runs.filter((run) => run.length > 1)
}
