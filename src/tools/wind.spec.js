import { drawNumbers } from '../../dev/testing/seededRandom'
import { createReading, NOW } from '../../dev/testing/windFixtures'
import { HOUR_MS, MINUTE_MS } from './dates'
import { roundToDecimals } from './units'
import {
  getNewerReading,
  getWindBand,
  isForecastOutdated,
  isReadingOutdated,
  sortSpotsByLiveWind
} from './wind'

it.each([
  [0, 'light'],
  [11.9, 'light'],
  [11.96, 'moderate'],
  [19.9, 'moderate'],
  [20, 'strong'],
  [30, 'strong'],
  [30.1, 'veryStrong']
])('puts %d kn in the band %s', (speedKn, expectedBand) => {
  expect(getWindBand(speedKn)).toBe(expectedBand)
})

it('gives any speed the band of its displayed value', () => {
  const speeds = drawNumbers(2000, 0, 40)

  expect(speeds.map(getWindBand)).toEqual(
    speeds.map((speedKn) => getWindBand(roundToDecimals(speedKn, 1)))
  )
})

it.each([
  [-1, false],
  [60.9, false],
  [61, true]
])('judges a reading aged %d minutes as outdated: %s', (ageMinutes, expected) => {
  expect(isReadingOutdated(NOW - ageMinutes * MINUTE_MS, NOW)).toBe(expected)
})

it.each([
  [6, false],
  [6.1, true]
])('judges a forecast aged %d hours as outdated: %s', (ageHours, expected) => {
  expect(isForecastOutdated(NOW - ageHours * HOUR_MS, NOW)).toBe(expected)
})

it('picks the newer reading in either order, and over a missing one', () => {
  const newer = createReading({ ageMinutes: 1 })
  const older = createReading({ ageMinutes: 2 })
  const pairs = [
    [newer, older],
    [older, newer],
    [null, newer],
    [newer, undefined]
  ]

  expect(pairs.map((pair) => getNewerReading(...pair))).toEqual([newer, newer, newer, newer])
})

it('ranks a current calm above an outdated gale', () => {
  const spots = [
    { id: 'none', latestReading: null },
    { id: 'outdated', latestReading: createReading({ speedKn: 40, ageMinutes: 120 }) },
    { id: 'calm', latestReading: createReading({ speedKn: 0 }) },
    { id: 'windy', latestReading: createReading({ speedKn: 20 }) }
  ]

  const ids = sortSpotsByLiveWind(spots, NOW).map((spot) => spot.id)

  expect(ids).toEqual(['windy', 'calm', 'outdated', 'none'])
})
