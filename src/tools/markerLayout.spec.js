import { createRandom } from '../../dev/testing/seededRandom'
import { areBoxesOverlapping, DOT_SIZE, layOutMarkers } from './markerLayout'

const VIEWPORT = { width: 390, height: 520 }
const PADDING = 44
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

    const boxes = layOutMarkers(sites, VIEWPORT, PADDING).filter(Boolean)

    const overlappingBoxes = boxes.filter((box) =>
      [...boxes, ...dots].some((other) => other !== box && areBoxesOverlapping(box, other))
    )
    expect(boxes.length).toBeGreaterThan(5)
    expect(overlappingBoxes).toEqual([])
  }
})

it('gives every site a marker once zoomed in', () => {
  expect(layOutMarkers(createSites(1, 40, 8), VIEWPORT, PADDING)).not.toContain(null)
})

it('separates sites at the same position', () => {
  const site = { x: 0, y: 0, width: 70, height: 52 }

  expect(layOutMarkers([site, site, site], VIEWPORT, PADDING)).not.toContain(null)
})

it('serves the first site when room runs out', () => {
  const boxes = layOutMarkers(createSites(1, 40, 0.01), VIEWPORT, PADDING)

  expect([boxes[0] !== null, boxes.at(-1) !== null]).toEqual([true, false])
})

it('keeps markers on screen when all sites are', () => {
  const sites = [-150, 150].map((x) => ({ x, y: 0, width: 100, height: 52 }))

  const boxes = layOutMarkers(sites, VIEWPORT, PADDING)

  const outerEdges = boxes.map((box) => Math.abs(box.x) + box.width / 2)
  expect(Math.max(...outerEdges)).toBeLessThanOrEqual(VIEWPORT.width / 2)
})
