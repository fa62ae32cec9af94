import { projectCoordinate, unprojectPoint } from '../../../tools/mapProjection'
import { layOutMarkers } from '../../../tools/markerLayout'

export const MARKER_HEIGHT = 52
export const MARKER_PILL_HEIGHT = 26
const MIN_MARKER_WIDTH = 70
const MAX_MARKER_WIDTH = 104
const NAME_CHARACTER_WIDTH = 5.6
const MAP_BUTTON_CORNER_SIZE = 60

function getMarkerWidth(name) {
  const nameWidth = Math.ceil(name.length * NAME_CHARACTER_WIDTH)
  return Math.min(MAX_MARKER_WIDTH, Math.max(MIN_MARKER_WIDTH, nameWidth))
}

/** The pill takes the end of the box that faces the dot, so the line never crosses the name. */
function createPlacement(box, dot, scale) {
  const isNameAbove = box.y < dot.y
  const pillOffset = ((MARKER_HEIGHT - MARKER_PILL_HEIGHT) / 2) * (isNameAbove ? 1 : -1)
  return {
    width: box.width,
    isNameAbove,
    coordinate: unprojectPoint(box, scale),
    pillCoordinate: unprojectPoint({ x: box.x, y: box.y + pillOffset }, scale)
  }
}

/** Returns, for each of `sites`, where its marker goes at `scale`, or null if it has no room. */
export function placeMarkers(sites, scale, viewport, padding) {
  const dots = sites.map((site) => ({
    ...projectCoordinate(site, scale),
    width: getMarkerWidth(site.name),
    height: MARKER_HEIGHT
  }))
  return layOutMarkers(dots, { viewport, padding, cornerSize: MAP_BUTTON_CORNER_SIZE }).map(
    (box, index) => box && createPlacement(box, dots[index], scale)
  )
}
