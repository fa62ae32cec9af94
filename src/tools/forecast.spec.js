import { TEST_TIME_ZONE } from '../../dev/testing/timeZone'
import { HOUR_MS } from './dates'
import { findPeakPoint, getSeriesPoint, groupPointsByDay, listForecastHours } from './forecast'

const START_TIME = Date.parse('2025-10-25T20:00:00Z')
const SERIES = {
  speedKn: [0, null, 14, null],
  gustKn: [null, null, 19, null],
  dirDeg: [0, null, 20, null]
}
const FORECAST = { startTime: START_TIME, items: [SERIES] }

const getHour = (index) => START_TIME + index * HOUR_MS

it('treats a forecast of zero as a value', () => {
  expect(getSeriesPoint(SERIES, START_TIME, START_TIME)).toMatchObject({ speedKn: 0, dirDeg: 0 })
})

it.each([-1, 1, 9])('has no point at hour %d of the series', (index) => {
  expect(getSeriesPoint(SERIES, START_TIME, getHour(index))).toBeNull()
})

it('lists the hours from now through the last value', () => {
  expect(listForecastHours(FORECAST, getHour(1))).toEqual([getHour(1), getHour(2)])
})

it('lists no hours once a saved forecast has run out', () => {
  expect(listForecastHours(FORECAST, getHour(10))).toEqual([])
})

it('gives 26 October 2025 its 25 hours', () => {
  const points = Array.from({ length: 30 }, (_, index) => ({ time: getHour(index) }))

  const days = groupPointsByDay(points, TEST_TIME_ZONE)

  expect(days.map((day) => [day.date, day.startIndex, day.points.length])).toEqual([
    ['2025-10-25', 0, 2],
    ['2025-10-26', 2, 25],
    ['2025-10-27', 27, 3]
  ])
})

it('finds the first of equal peaks', () => {
  const points = [10, 18, 18, 4].map((speedKn, time) => ({ time, speedKn }))

  expect(findPeakPoint(points).time).toBe(1)
})
