// Places each site's marker beside its dot. A box is `{ x, y, width, height }`, centred on x, y.
import { getBoundingBox } from './mapProjection'

export const DOT_SIZE = 10
const CLEARANCES = [0, 10, 22, 36, 52]
const DIRECTION_COUNT = 24
const BOX_GAP = 1
const MAX_PASS_COUNT = 4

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

const toDot = ({ x, y }) => ({ x, y, width: DOT_SIZE, height: DOT_SIZE })

/** Returns points along the line from `site` to `box`, as boxes without a size. */
function listLinePoints(site, box) {
  const pointCount = Math.floor(Math.hypot(box.x - site.x, box.y - site.y) / DOT_SIZE)
  return Array.from({ length: pointCount }, (_, index) => ({
    x: site.x + ((box.x - site.x) * (index + 1)) / pointCount,
    y: site.y + ((box.y - site.y) * (index + 1)) / pointCount,
    width: 0,
    height: 0
  }))
}

const hitsAny = (box, obstacles) => obstacles.some((other) => areBoxesOverlapping(box, other))

/** Gives each of `sites`, in turn, its best free box. Returns a Map without the sites left over. */
function placeInOrder(sites, candidatesBySite) {
  const boxBySite = new Map()
  const boxes = []
  const linePoints = []
  for (const site of sites) {
    const isFree = (box) =>
      !hitsAny(box, boxes) &&
      !hitsAny(box, linePoints) &&
      !listLinePoints(site, box).some((point) => hitsAny(point, boxes))
    const box = candidatesBySite.get(site).find(isFree)
    if (!box) continue
    boxBySite.set(site, box)
    boxes.push(box)
    linePoints.push(...listLinePoints(site, box))
  }
  return boxBySite
}

/**
 * Returns a box for each of `sites` (`{ x, y, width, height }`: its position and its marker's
 * size), or null where there is no room. A box covers no other box, dot or connecting line, nor
 * the square of `cornerSize` at the bottom right. Earlier sites are served first. The result
 * does not depend on where the map is panned to.
 */
export function layOutMarkers(sites, { viewport, padding, cornerSize }) {
  const frame = createFrame(sites, viewport, padding)
  const corner = {
    x: frame.x + (frame.width - cornerSize) / 2,
    y: frame.y + (frame.height - cornerSize) / 2,
    width: cornerSize,
    height: cornerSize
  }
  const fixedObstacles = [corner, ...sites.map(toDot)]
  const isAllowed = (box) => isBoxInside(box, frame) && !hitsAny(box, fixedObstacles)
  const candidatesBySite = new Map(
    sites.map((site) => [
      site,
      listCandidateBoxes(site, getOutwardAngle(site, sites)).filter(isAllowed)
    ])
  )

  // A site that its neighbours enclosed often fits when it chooses before them. Such a pass is
  // kept only if no other site loses its marker.
  let order = sites
  let best = new Map()
  for (let pass = 0; pass < MAX_PASS_COUNT && best.size < sites.length; pass += 1) {
    const boxBySite = placeInOrder(order, candidatesBySite)
    const isPlaced = (site) => boxBySite.has(site)
    if (boxBySite.size > best.size && [...best.keys()].every(isPlaced)) best = boxBySite
    order = [...order.filter((site) => !isPlaced(site)), ...order.filter(isPlaced)]
  }
  return sites.map((site) => best.get(site) ?? null)
}
