export const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ')

export const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length

export const normalizeDegrees = (degrees) => ((degrees % 360) + 360) % 360

export function getCompassPoint(degrees) {
  const index = Math.round(normalizeDegrees(degrees) / DEGREES_PER_POINT)
  return COMPASS_POINTS[index % COMPASS_POINTS.length]
}

export const getPointDegrees = (point) => COMPASS_POINTS.indexOf(point) * DEGREES_PER_POINT

/** Returns the smaller angle between two directions, from 0 to 180. */
export function getAngleDifference(firstDegrees, secondDegrees) {
  const difference = normalizeDegrees(firstDegrees - secondDegrees)
  return Math.min(difference, 360 - difference)
}

/** Wind directions name the origin; arrows point the opposite way. */
export const getDownwindDegrees = (windDegrees) => normalizeDegrees(windDegrees + 180)
