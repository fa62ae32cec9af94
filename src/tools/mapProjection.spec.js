import { drawNumbers } from '../../dev/testing/seededRandom'
import { fitRegion, projectCoordinate, unprojectPoint } from './mapProjection'

const VIEWPORT = { width: 400, height: 500 }

it('restores any projected latitude', () => {
  for (const latitude of drawNumbers(200, -80, 80)) {
    const point = projectCoordinate({ latitude, longitude: 15 }, 900)

    expect(unprojectPoint(point, 900).latitude).toBeCloseTo(latitude, 8)
  }
})

it('fits the longer side of the coordinates inside the padding', () => {
  const coordinates = [
    { latitude: 38, longitude: 15.6 },
    { latitude: 38.3, longitude: 15.61 }
  ]

  const scale = VIEWPORT.width / fitRegion(coordinates, VIEWPORT, 50).longitudeDelta

  const [south, north] = coordinates.map((coordinate) => projectCoordinate(coordinate, scale))
  expect(south.y - north.y).toBeCloseTo(400)
})

it('shows the surroundings of a single coordinate', () => {
  const region = fitRegion([{ latitude: 38, longitude: 15 }], VIEWPORT, 50)

  expect(region.longitudeDelta).toBeGreaterThan(0.05)
})
