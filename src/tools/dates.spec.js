import { TEST_TIME_ZONE } from '../../dev/testing/timeZone'
import {
  addCalendarDays,
  formatCalendarDate,
  formatCalendarRange,
  formatInstant,
  getStartOfDay,
  HOUR_MS,
  toCalendarDate
} from './dates'

const ROME = { timeZone: TEST_TIME_ZONE, language: 'en' }

it('formats an instant in the region zone', () => {
  expect(formatInstant('2025-06-01T22:30:00Z', 'd MMMM HH:mm', ROME)).toBe('2 June 00:30')
})

it('returns the calendar date of the region zone', () => {
  expect(toCalendarDate('2025-06-01T22:30:00Z', ROME.timeZone)).toBe('2025-06-02')
})

it('repeats an hour when daylight saving time ends', () => {
  const times = ['2025-10-26T00:30:00Z', '2025-10-26T01:30:00Z']

  expect(times.map((time) => formatInstant(time, 'HH:mm', ROME))).toEqual(['02:30', '02:30'])
})

it('counts 25 hours on the day that daylight saving time ends', () => {
  const duration =
    getStartOfDay('2025-10-27', ROME.timeZone) - getStartOfDay('2025-10-26', ROME.timeZone)

  expect(duration / HOUR_MS).toBe(25)
})

it('keeps a calendar date on a phone in another zone', () => {
  expect(formatCalendarDate('2027-01-16', 'd MMMM', 'it')).toBe('16 gennaio')
})

it('adds calendar days across a month boundary', () => {
  expect(addCalendarDays('2027-01-31', 1)).toBe('2027-02-01')
})

it.each([
  ['2027-01-16', '2027-01-16', '16 Jan'],
  ['2027-01-16', '2027-01-17', '16–17 Jan'],
  ['2027-01-28', '2027-02-02', '28 Jan – 2 Feb']
])('formats the range %s to %s as %s', (fromDate, toDate, expected) => {
  expect(formatCalendarRange(fromDate, toDate, 'en')).toBe(expected)
})
