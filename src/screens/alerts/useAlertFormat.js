import { useTranslation } from 'react-i18next'

import { groupAdjacentValues, groupDirections, WEEK_DAYS } from '../../tools/alerts'
import { COMPASS_POINTS } from '../../tools/compass'
import { addCalendarDays } from '../../tools/dates'
import { useFormat } from '../../ui'

const REFERENCE_SUNDAY = '2023-01-01'

/** Formats a group of three or more values as a range, and lists the others. */
function formatGroups(groups, formatValue) {
  const formatGroup = (group) =>
    group.length > 2
      ? `${formatValue(group[0])} – ${formatValue(group[group.length - 1])}`
      : group.map(formatValue).join(', ')
  return groups.map(formatGroup).join(', ')
}

/** Returns the functions that describe an alert's conditions in the member's language and unit. */
export function useAlertFormat() {
  const { t } = useTranslation()
  const { formatDate, formatSpeed, formatSpeedValue, unit } = useFormat()
  // Thresholds are whole knots, and only in m/s is a knot less than one unit.
  const decimalCount = unit === 'ms' ? 1 : 0

  const formatThreshold = (speedKn) => formatSpeed(speedKn, decimalCount)
  const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`
  const formatWeekDay = (day, pattern) =>
    formatDate(addCalendarDays(REFERENCE_SUNDAY, day), pattern)

  function formatSpeedRange({ minKn, maxKn }) {
    if (maxKn === null) return t('alerts.speedOrMore', { speed: formatThreshold(minKn) })
    return `${formatSpeedValue(minKn, decimalCount)} – ${formatThreshold(maxKn)}`
  }

  function formatDirections(directions) {
    const isAny = directions.length === 0 || directions.length === COMPASS_POINTS.length
    if (isAny) return t('alerts.anyDirection')
    return formatGroups(groupDirections(directions), (point) => t(`compass.${point}`))
  }

  function formatDays(activeDays) {
    if (activeDays.length === WEEK_DAYS.length) return t('alerts.everyDay')
    const groups = groupAdjacentValues(WEEK_DAYS, activeDays)
    return formatGroups(groups, (day) => formatWeekDay(day, 'EEE'))
  }

  function formatSchedule({ activeDays, fromHour, toHour }) {
    if (fromHour === null) return formatDays(activeDays)
    return `${formatDays(activeDays)} · ${formatHour(fromHour)}–${formatHour(toHour)}`
  }

  return {
    formatDirections,
    formatHour,
    formatSchedule,
    formatSpeedRange,
    formatThreshold,
    formatWeekDay
  }
}
