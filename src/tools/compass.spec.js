import { drawNumbers } from '../../dev/testing/seededRandom'
import { getAngleDifference, getCompassPoint, getDownwindDegrees, getPointDegrees } from './compass'

const ANGLES = drawNumbers(500, -720, 720)

it.each([
  [0, 'N'],
  [351, 'N'],
  [360, 'N'],
  [20, 'NNE'],
  [270, 'W'],
  [-45, 'NW']
])('names %d° as %s', (degrees, expectedPoint) => {
  expect(getCompassPoint(degrees)).toBe(expectedPoint)
})

it('names every angle by a point at most 11.25° away', () => {
  const errors = ANGLES.map((angle) =>
    getAngleDifference(angle, getPointDegrees(getCompassPoint(angle)))
  )

  expect(Math.max(...errors)).toBeLessThanOrEqual(11.25)
})

it('measures a difference across north', () => {
  expect(getAngleDifference(355, 15)).toBe(20)
})

it.each([
  [270, 90],
  [0, 180],
  [180, 0]
])('points a wind from %d° towards %d°', (windDegrees, expectedDegrees) => {
  expect(getDownwindDegrees(windDegrees)).toBe(expectedDegrees)
})
