// Places each site's marker beside its dot. A box is `{ x, y, width, height }`, centred on x, y.
import { getBoundingBox } from './mapProjection'

export const DOT_SIZE = 10
const CLEARANCES = [0, 10, 22, 36, 52, 70]
const DIRECTION_COUNT = 24
const BOX_GAP = 1

export function areBoxesOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  )
}

function isBoxInside(box, frame) {
  return (
    Math.abs(box.x - frame.x) <= (frame.width - box.width) / 2 &&
    Math.abs(box.y - frame.y) <= (frame.height - box.height) / 2
  )
}

/** Returns the angle that points away from the other sites, the nearest counting most. */
function getOutwardAngle(site, sites) {
  let x = 0
  let y = 0
  for (const other of sites) {
    const squaredDistance = (site.x - other.x) ** 2 + (site.y - other.y) ** 2
    if (squaredDistance === 0) continue
    x += (site.x - other.x) / squaredDistance
    y += (site.y - other.y) / squaredDistance
  }
  return Math.atan2(y, x)
}

/** Returns the box of `site` that lies `clearance` points from its dot, towards `angle`. */
function createBoxBeside(site, angle, clearance) {
  const { width, height } = site
  const touchingDistance = Math.min(
    (width + DOT_SIZE) / 2 / Math.abs(Math.cos(angle)),
    (height + DOT_SIZE) / 2 / Math.abs(Math.sin(angle))
  )
  const distance = touchingDistance + BOX_GAP + clearance
  return {
    x: site.x + distance * Math.cos(angle),
    y: site.y + distance * Math.sin(angle),
    width,
    height
  }
}

/** Returns the boxes that `site` could take: the nearest first, then the most outward. */
function listCandidateBoxes(site, outwardAngle) {
  const angles = Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const stepCount = Math.ceil(index / 2) * (index % 2 === 0 ? 1 : -1)
    return outwardAngle + (stepCount * 2 * Math.PI) / DIRECTION_COUNT
  })
  return CLEARANCES.flatMap((clearance) =>
    angles.map((angle) => createBoxBeside(site, angle, clearance))
  )
}

/** The frame is the viewport when every site fits in it, so no marker opens off screen. */
function createFrame(sites, viewport, padding) {
  const box = getBoundingBox(sites)
  return {
    ...box,
    width: Math.max(viewport.width, box.width + 2 * padding),
    height: Math.max(viewport.height, box.height + 2 * padding)
  }
}

/**
 * Returns a box for each of `sites` (`{ x, y, width, height }`: its position and its marker's
 * size) that covers no other box and no site's dot, or null where there is no room. Earlier sites
 * choose first. The result does not depend on where the map is panned to.
 */
export function layOutMarkers(sites, viewport, padding) {
  const frame = createFrame(sites, viewport, padding)
  const obstacles = sites.map(({ x, y }) => ({ x, y, width: DOT_SIZE, height: DOT_SIZE }))
  const isFree = (box) =>
    isBoxInside(box, frame) && !obstacles.some((obstacle) => areBoxesOverlapping(box, obstacle))

  return sites.map((site) => {
    const box = listCandidateBoxes(site, getOutwardAngle(site, sites)).find(isFree) ?? null
    if (box) obstacles.push(box)
    return box
  })
}
