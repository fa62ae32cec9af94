// An instant is an ISO 8601 string or epoch milliseconds. A calendar date is 'YYYY-MM-DD'.
import { UTCDate } from '@date-fns/utc'
import { format } from 'date-fns/format'
import { enGB } from 'date-fns/locale/en-GB'
import { it } from 'date-fns/locale/it'

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

const LOCALE_BY_LANGUAGE = { en: enGB, it }

export const toTimestamp = (instant) => new Date(instant).getTime()

/** Builds a `timeZone` from the `utcOffsets` of GET /region. Hermes has no usable zone data. */
export function createTimeZone(utcOffsets) {
  return utcOffsets.map(({ validFrom, minutes }) => ({
    startTime: toTimestamp(validFrom),
    offsetMs: minutes * MINUTE_MS
  }))
}

function getOffsetMs(timestamp, timeZone) {
  return (timeZone.findLast(({ startTime }) => startTime <= timestamp) ?? timeZone[0]).offsetMs
}

/** Returns a date whose getters (getHours, getDay) give the wall clock of `timeZone`. */
export function toWallClock(instant, timeZone) {
  const timestamp = toTimestamp(instant)
  return new UTCDate(timestamp + getOffsetMs(timestamp, timeZone))
}

export function toCalendarDate(instant, timeZone) {
  return toWallClock(instant, timeZone).toISOString().slice(0, 10)
}

export function addCalendarDays(calendarDate, dayCount) {
  return new Date(toTimestamp(calendarDate) + dayCount * DAY_MS).toISOString().slice(0, 10)
}

/** Returns the timestamp at which `calendarDate` begins in `timeZone`. */
export function getStartOfDay(calendarDate, timeZone) {
  const utcMidnight = toTimestamp(calendarDate)
  const estimate = utcMidnight - getOffsetMs(utcMidnight, timeZone)
  return utcMidnight - getOffsetMs(estimate, timeZone)
}

export function formatInstant(instant, pattern, { timeZone, language }) {
  return format(toWallClock(instant, timeZone), pattern, { locale: LOCALE_BY_LANGUAGE[language] })
}

export function formatCalendarDate(calendarDate, pattern, language) {
  return format(new UTCDate(calendarDate), pattern, { locale: LOCALE_BY_LANGUAGE[language] })
}

/** Formats '16 Jan', '16–17 Jan' or '28 Jan – 2 Feb'. */
export function formatCalendarRange(fromDate, toDate, language) {
  const endText = formatCalendarDate(toDate, 'd MMM', language)
  if (fromDate === toDate) return endText
  const isSameMonth = fromDate.slice(0, 7) === toDate.slice(0, 7)
  return isSameMonth
    ? `${formatCalendarDate(fromDate, 'd', language)}–${endText}`
    : `${formatCalendarDate(fromDate, 'd MMM', language)} – ${endText}`
}
