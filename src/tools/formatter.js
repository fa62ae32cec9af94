import { getCompassPoint } from './compass'
import {
  addCalendarDays,
  formatCalendarDate,
  formatCalendarRange,
  formatInstant,
  MINUTE_MS,
  toCalendarDate,
  toTimestamp
} from './dates'
import { convertFromKnots, formatDecimal, roundToDecimals } from './units'

const MISSING_VALUE = '–'
const NETWORK_ERROR_KEYS = { FETCH_ERROR: 'errors.network', TIMEOUT_ERROR: 'errors.timeout' }

/** Binds the formatting functions to a translator `t`, a speed `unit` and a `timeZone`. */
export function createFormatter({ t, language, unit, timeZone }) {
  const unitLabel = t(`units.${unit}`)

  const formatTime = (instant, pattern = 'HH:mm') =>
    formatInstant(instant, pattern, { timeZone, language })

  function formatSpeedValue(speedKn, maxDecimalCount = 1) {
    if (speedKn == null) return MISSING_VALUE
    const speed = roundToDecimals(convertFromKnots(speedKn, unit), maxDecimalCount)
    return formatDecimal(speed, language)
  }

  function formatSpeed(speedKn, maxDecimalCount) {
    if (speedKn == null) return MISSING_VALUE
    return `${formatSpeedValue(speedKn, maxDecimalCount)} ${unitLabel}`
  }

  /** Returns 'today', 'tomorrow' or 'yesterday', or else the date in `pattern`. */
  function formatDay(instant, now, pattern = 'd MMM') {
    const date = toCalendarDate(instant, timeZone)
    const today = toCalendarDate(now, timeZone)
    if (date === today) return t('time.today')
    if (date === addCalendarDays(today, 1)) return t('time.tomorrow')
    if (date === addCalendarDays(today, -1)) return t('time.yesterday')
    const isSameYear = date.slice(0, 4) === today.slice(0, 4)
    return formatCalendarDate(date, isSameYear ? pattern : `${pattern} yyyy`, language)
  }

  function formatAge(instant, now) {
    const minuteCount = Math.floor((now - toTimestamp(instant)) / MINUTE_MS)
    if (minuteCount < 1) return t('time.justNow')
    if (minuteCount < 60) return t('time.minutesAgo', { count: minuteCount })
    if (minuteCount < 24 * 60) return t('time.hoursAgo', { count: Math.floor(minuteCount / 60) })
    return formatDay(instant, now)
  }

  function formatDuration(durationMs) {
    const minuteCount = Math.ceil(durationMs / MINUTE_MS)
    const parts = { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 }
    if (parts.hours === 0) return t('time.minutes', parts)
    return t(parts.minutes === 0 ? 'time.hours' : 'time.hoursAndMinutes', parts)
  }

  /** Translates an RTK Query error. The server's `details` are available as placeholders. */
  function formatError(error) {
    const key = NETWORK_ERROR_KEYS[error?.status] ?? `errors.${error?.data?.code}`
    return t([key, 'errors.unknown'], { replace: error?.data?.details ?? {} })
  }

  return {
    language,
    timeZone,
    unit,
    unitLabel,
    formatAge,
    formatDay,
    formatDuration,
    formatError,
    formatSpeed,
    formatSpeedValue,
    formatTime,
    formatDate: (calendarDate, pattern) => formatCalendarDate(calendarDate, pattern, language),
    formatDateRange: (fromDate, toDate) => formatCalendarRange(fromDate, toDate, language),
    formatNumber: (value, decimalCount) =>
      value == null ? MISSING_VALUE : formatDecimal(value, language, decimalCount),
    formatDirection: (degrees) =>
      degrees == null ? MISSING_VALUE : t(`compass.${getCompassPoint(degrees)}`)
  }
}
