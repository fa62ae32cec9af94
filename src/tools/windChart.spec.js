import { drawNumbers } from '../../dev/testing/seededRandom'
import { SPEED_UNITS } from './units'
import { buildCurvePath, createSpeedAxis, splitAtGaps } from './windChart'

const HEIGHT = 100

it('labels the axis with round values of the chosen unit', () => {
  const { ticks } = createSpeedAxis([{ speedKn: 20, gustKn: 30 }], 'kmh', HEIGHT)

  expect(ticks.map((tick) => tick.value)).toEqual([20, 40])
})

it.each(SPEED_UNITS)('fits any gust and 2 to 4 ticks on an axis in %s', (unit) => {
  for (const gustKn of drawNumbers(300, 0, 150)) {
    const axis = createSpeedAxis([{ speedKn: 0, gustKn }], unit, HEIGHT)

    expect(axis.getY(gustKn)).toBeGreaterThan(0)
    expect([2, 3, 4]).toContain(axis.ticks.length)
  }
})

it('splits a curve at a missing value and at a long interval', () => {
  const points = [
    { x: 0, y: 5 },
    { x: 1, y: 0 },
    { x: 2, y: null },
    { x: 3, y: 5 },
    { x: 9, y: 5 }
  ]

  expect(splitAtGaps(points, 2).map((run) => run.map(({ x }) => x))).toEqual([[0, 1], [3], [9]])
})

it('never draws a curve beyond the range of its data', () => {
  const yValues = drawNumbers(300, -50, 150).map((y) => Math.min(HEIGHT, Math.max(0, y)))

  const path = buildCurvePath(yValues.map((y, index) => ({ x: index * 30, y })))

  const pathYValues = [...path.matchAll(/[\d.]+ (-?[\d.]+)/g)].map((match) => Number(match[1]))
  expect([Math.min(...pathYValues), Math.max(...pathYValues)]).toEqual([0, HEIGHT])
})
