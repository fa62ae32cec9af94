import { createRandom } from '../../dev/testing/seededRandom'
import { areBoxesOverlapping, DOT_SIZE, layOutMarkers } from './markerLayout'

const VIEWPORT = { width: 390, height: 520 }
const OPTIONS = { viewport: VIEWPORT, padding: 44, cornerSize: 60 }
const ZOOM_FACTORS = [0.01, 0.1, 0.5, 1, 2, 8, 100]

function createSites(seed, count, zoom) {
  const drawNumber = createRandom(seed)
  return Array.from({ length: count }, () => ({
    x: drawNumber(0, 300) * zoom,
    y: drawNumber(0, 430) * zoom,
    width: drawNumber(70, 104),
    height: 52
  }))
}

it.each(ZOOM_FACTORS)('covers no marker and no dot with 40 sites at zoom %d', (zoom) => {
  for (let seed = 1; seed <= 10; seed += 1) {
    const sites = createSites(seed, 40, zoom)
    const dots = sites.map(({ x, y }) => ({ x, y, width: DOT_SIZE, height: DOT_SIZE }))

    const boxes = layOutMarkers(sites, OPTIONS).filter(Boolean)

    const overlappingBoxes = boxes.filter((box) =>
      [...boxes, ...dots].some((other) => other !== box && areBoxesOverlapping(box, other))
    )
    expect(boxes.length).toBeGreaterThanOrEqual(4)
    expect(overlappingBoxes).toEqual([])
  }
})

it('gives every site a marker once zoomed in', () => {
  expect(layOutMarkers(createSites(1, 40, 8), OPTIONS)).not.toContain(null)
})

it('separates sites at the same position', () => {
  const site = { x: 0, y: 0, width: 70, height: 52 }

  expect(layOutMarkers([site, site, site], OPTIONS)).not.toContain(null)
})

it('serves the first site when room runs out', () => {
  const boxes = layOutMarkers(createSites(1, 40, 0.01), OPTIONS)

  expect([boxes[0] !== null, boxes.at(-1) !== null]).toEqual([true, false])
})

it('keeps markers on screen when all sites are', () => {
  const sites = [-150, 150].map((x) => ({ x, y: 0, width: 100, height: 52 }))

  const boxes = layOutMarkers(sites, OPTIONS)

  const outerEdges = boxes.map((box) => Math.abs(box.x) + box.width / 2)
  expect(Math.max(...outerEdges)).toBeLessThanOrEqual(VIEWPORT.width / 2)
})

it('leaves the corner free for the map button', () => {
  const sites = [-1, 1].map((sign) => ({ x: sign * 130, y: sign * 195, width: 70, height: 52 }))
  const corner = { x: 165, y: 230, width: 60, height: 60 }

  const [, box] = layOutMarkers(sites, OPTIONS)

  expect(areBoxesOverlapping(box, corner)).toBe(false)
})
