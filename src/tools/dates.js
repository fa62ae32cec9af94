// An instant is an ISO 8601 string or epoch milliseconds. A calendar date is 'YYYY-MM-DD'.
import { TZDate, tzOffset } from '@date-fns/tz'
import { UTCDate } from '@date-fns/utc'
import { format } from 'date-fns/format'
import { enGB } from 'date-fns/locale/en-GB'
import { it } from 'date-fns/locale/it'

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

const LOCALE_BY_LANGUAGE = { en: enGB, it }
const midnightOffsetCache = new Map()

export const toTimestamp = (instant) => new Date(instant).getTime()

function getMidnightOffset(dayIndex, timeZone) {
  const cacheKey = `${timeZone}:${dayIndex}`
  if (!midnightOffsetCache.has(cacheKey)) {
    midnightOffsetCache.set(cacheKey, tzOffset(timeZone, new Date(dayIndex * DAY_MS)))
  }
  return midnightOffsetCache.get(cacheKey)
}

/** The polyfilled zone lookup is slow, so it runs per instant only on a transition day. */
function getOffsetMinutes(timestamp, timeZone) {
  const dayIndex = Math.floor(timestamp / DAY_MS)
  const offset = getMidnightOffset(dayIndex, timeZone)
  const isTransitionDay = offset !== getMidnightOffset(dayIndex + 1, timeZone)
  return isTransitionDay ? tzOffset(timeZone, new Date(timestamp)) : offset
}

/** Returns a date whose getters (getHours, getDay) give the wall clock of `timeZone`. */
export function toWallClock(instant, timeZone) {
  const timestamp = toTimestamp(instant)
  return new UTCDate(timestamp + getOffsetMinutes(timestamp, timeZone) * MINUTE_MS)
}

export function toCalendarDate(instant, timeZone) {
  return toWallClock(instant, timeZone).toISOString().slice(0, 10)
}

export function addCalendarDays(calendarDate, dayCount) {
  return new Date(toTimestamp(calendarDate) + dayCount * DAY_MS).toISOString().slice(0, 10)
}

/** Returns the timestamp at which `calendarDate` begins in `timeZone`. */
export function getStartOfDay(calendarDate, timeZone) {
  const [year, month, day] = calendarDate.split('-').map(Number)
  return new TZDate(year, month - 1, day, timeZone).getTime()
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
