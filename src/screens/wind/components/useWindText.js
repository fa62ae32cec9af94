import { useTranslation } from 'react-i18next'

import { getCompassPoint } from '../../../tools/compass'
import { toCalendarDate } from '../../../tools/dates'
import { isForecastOutdated, isReadingOutdated } from '../../../tools/wind'
import { useClock, useFormat } from '../../../ui'

const joinParts = (parts, separator) => parts.filter(Boolean).join(separator)

/** Phrases about wind. `describeX` is for screen readers; `summarizeX` is a line of a row. */
export function useWindText() {
  const { t } = useTranslation()
  const { formatAge, formatDate, formatDay, formatDirection, formatSpeed, formatTime, timeZone } =
    useFormat()
  const today = useClock((now) => toCalendarDate(now, timeZone))

  function formatGusts({ gustKn }, maxDecimalCount) {
    return gustKn != null && t('wind.gusts', { speed: formatSpeed(gustKn, maxDecimalCount) })
  }

  function formatDirectionOrCalm({ speedKn, dirDeg }) {
    if (speedKn === 0) return t('wind.calm')
    return dirDeg !== null && formatDirection(dirDeg)
  }

  function describeWind(wind, maxDecimalCount) {
    const gusts = formatGusts(wind, maxDecimalCount)
    if (wind.speedKn === 0) return joinParts([t('wind.calm'), gusts], ', ')
    const speed = formatSpeed(wind.speedKn, maxDecimalCount)
    const direction =
      wind.dirDeg !== null &&
      t('wind.from', { direction: t(`wind.points.${getCompassPoint(wind.dirDeg)}`) })
    return joinParts([speed, direction, gusts], ', ')
  }

  function describeReading(reading, isOutdated) {
    if (!reading) return t('wind.noStation')
    return joinParts([describeWind(reading), isOutdated && t('time.outdated')], ', ')
  }

  function describeForecast(point) {
    if (!point) return t('wind.noForecast')
    const time = formatTime(point.time, 'EEEE HH:mm')
    return t('wind.forecastFor', { time, wind: describeWind(point, 0) })
  }

  function summarizeReading(reading, now) {
    if (!reading) return t('wind.forecastOnly')
    const age = formatAge(reading.time, now)
    if (isReadingOutdated(reading.time, now)) return `${t('time.outdated')} · ${age}`
    return joinParts([formatDirectionOrCalm(reading), formatGusts(reading), age], ' · ')
  }

  function summarizePeak(point) {
    if (!point) return t('wind.noForecast')
    const peakTime = t('wind.list.peakAt', { time: formatTime(point.time) })
    return joinParts([peakTime, formatDirectionOrCalm(point), formatGusts(point, 0)], ' · ')
  }

  function formatIssueTime(issuedAt, now) {
    const isToday = toCalendarDate(issuedAt, timeZone) === today
    const time = joinParts([!isToday && formatDay(issuedAt, now), formatTime(issuedAt)], ' ')
    return t(isForecastOutdated(issuedAt, now) ? 'wind.issuedOutdated' : 'wind.issued', { time })
  }

  const formatDayTab = (date) => (date === today ? t('wind.today') : formatDate(date, 'EEE d'))

  return {
    describeForecast,
    describeReading,
    formatDayTab,
    formatIssueTime,
    summarizePeak,
    summarizeReading
  }
}
