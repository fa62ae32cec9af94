import { createTimeZone } from '../../src/tools/dates'

function getLastSunday(year, monthIndex) {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0, 1))
  lastDay.setUTCDate(lastDay.getUTCDate() - lastDay.getUTCDay())
  return lastDay.toISOString()
}

/** The offsets of Europe/Rome from 2020 to 2039, as GET /region lists them. */
export const TEST_UTC_OFFSETS = Array.from({ length: 20 }, (_, index) => 2020 + index).flatMap(
  (year) => [
    { validFrom: getLastSunday(year, 2), minutes: 120 },
    { validFrom: getLastSunday(year, 9), minutes: 60 }
  ]
)

export const TEST_TIME_ZONE = createTimeZone(TEST_UTC_OFFSETS)
