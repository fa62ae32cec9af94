// Web Mercator. A `scale` is in screen points per degree of longitude, and y grows southwards.
const RADIANS_PER_DEGREE = Math.PI / 180
const MIN_SPAN_DEGREES = 0.05

export function projectCoordinate({ latitude, longitude }, scale) {
  const mercatorDegrees = Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE
  return { x: longitude * scale, y: -mercatorDegrees * scale }
}

export function unprojectPoint({ x, y }, scale) {
  const latitude = Math.atan(Math.sinh((-y / scale) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE
  return { latitude, longitude: x / scale }
}

/** Returns the rectangle `{ x, y, width, height }` around `points`; x and y are its centre. */
export function getBoundingBox(points) {
  const xValues = points.map((point) => point.x)
  const yValues = points.map((point) => point.y)
  const left = Math.min(...xValues)
  const top = Math.min(...yValues)
  const width = Math.max(...xValues) - left
  const height = Math.max(...yValues) - top
  return { x: left + width / 2, y: top + height / 2, width, height }
}

/** Returns the map region that fills `viewport` around `center` at `scale`. */
export function createRegion(center, scale, viewport) {
  const { x, y } = projectCoordinate(center, scale)
  const north = unprojectPoint({ x, y: y - viewport.height / 2 }, scale).latitude
  const south = unprojectPoint({ x, y: y + viewport.height / 2 }, scale).latitude
  return {
    latitude: center.latitude,
    longitude: center.longitude,
    latitudeDelta: north - south,
    longitudeDelta: viewport.width / scale
  }
}

/** Returns the region that shows all `coordinates` at least `padding` points from the edges. */
export function fitRegion(coordinates, viewport, padding) {
  const box = getBoundingBox(coordinates.map((coordinate) => projectCoordinate(coordinate, 1)))
  const fitSpan = (length, spanDegrees) =>
    Math.max(length - 2 * padding, length / 2) / Math.max(spanDegrees, MIN_SPAN_DEGREES)
  const scale = Math.min(fitSpan(viewport.width, box.width), fitSpan(viewport.height, box.height))
  return createRegion(unprojectPoint(box, 1), scale, viewport)
}

export function isInsideBounds({ latitude, longitude }, { south, west, north, east }) {
  return latitude >= south && latitude <= north && longitude >= west && longitude <= east
}
