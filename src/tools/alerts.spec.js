import { TEST_TIME_ZONE } from '../../dev/testing/timeZone'
import { findNextMatch, groupDirections, matchesAlert, toggleValue, WEEK_DAYS } from './alerts'
import { COMPASS_POINTS } from './compass'
import { HOUR_MS } from './dates'

const ALERT = {
  minKn: 15,
  maxKn: null,
  directions: [],
  activeDays: WEEK_DAYS,
  fromHour: null,
  toHour: null
}
const POINT = { time: '2025-06-04T10:00:00Z', speedKn: 18, gustKn: 25, dirDeg: 270 }
const START_TIME = Date.parse(POINT.time)

const checkMatch = (alert, point) =>
  matchesAlert({ ...ALERT, ...alert }, { ...POINT, ...point }, TEST_TIME_ZONE)

const createForecast = (speedsKn) =>
  speedsKn.map((speedKn, index) => ({ ...POINT, speedKn, time: START_TIME + index * HOUR_MS }))

describe('matchesAlert', () => {
  it.each([
    [14.9, false],
    [15, true],
    [28, true],
    [28.1, false]
  ])('compares a mean speed of %d kn with 15 to 28 kn', (speedKn, expected) => {
    expect(checkMatch({ maxKn: 28 }, { speedKn })).toBe(expected)
  })

  it.each([
    [337, false],
    [338, true],
    [22, true],
    [23, false]
  ])('compares %d degrees with north', (dirDeg, expected) => {
    expect(checkMatch({ directions: ['N'] }, { dirDeg })).toBe(expected)
  })

  it("takes the day from the region's zone", () => {
    expect(checkMatch({ activeDays: [1] }, { time: '2025-06-01T22:30:00Z' })).toBe(true)
  })

  it.each([
    [7, 21, '07', true],
    [7, 21, '21', false],
    [22, 4, '03', true],
    [22, 4, '04', false],
    [22, 4, '22', true]
  ])('compares the hours %d to %d with %s:00', (fromHour, toHour, hour, expected) => {
    const time = `2025-06-04T${hour}:00:00+02:00`
    expect(checkMatch({ fromHour, toHour }, { time })).toBe(expected)
  })
})

describe('findNextMatch', () => {
  it('returns the first run of matching hours', () => {
    const forecast = createForecast([10, 16, 18, 10, 20])

    expect(findNextMatch(ALERT, forecast, START_TIME, TEST_TIME_ZONE)).toEqual({
      start: START_TIME + HOUR_MS,
      end: START_TIME + 3 * HOUR_MS
    })
  })

  it('skips the hours that have ended', () => {
    const now = START_TIME + 1.5 * HOUR_MS

    const match = findNextMatch(ALERT, createForecast([16, 16, 16]), now, TEST_TIME_ZONE)

    expect(match.start).toBe(START_TIME + HOUR_MS)
  })

  it('returns null when no hour matches', () => {
    expect(findNextMatch(ALERT, createForecast([8, 9]), START_TIME, TEST_TIME_ZONE)).toBeNull()
  })
})

describe('groupDirections', () => {
  it('joins a group that spans north', () => {
    expect(groupDirections(['N', 'NNE', 'S', 'NNW'])).toEqual([['NNW', 'N', 'NNE'], ['S']])
  })

  it('starts at north', () => {
    expect(groupDirections(['N', 'E'])).toEqual([['N'], ['E']])
  })

  it('makes one group of all points', () => {
    expect(groupDirections(COMPASS_POINTS)).toEqual([COMPASS_POINTS])
  })
})

describe('toggleValue', () => {
  it('adds a value in order', () => {
    expect(toggleValue(WEEK_DAYS, [1, 0], 3)).toEqual([1, 3, 0])
  })

  it('removes a selected value', () => {
    expect(toggleValue(WEEK_DAYS, [1, 0], 0)).toEqual([1])
  })
})
