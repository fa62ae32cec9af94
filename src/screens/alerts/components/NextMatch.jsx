import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { api, OFFLINE_POLICY, useCachedQuery } from '../../../store'
import { useTheme } from '../../../styles'
import { findNextMatch } from '../../../tools/alerts'
import { toCalendarDate, toTimestamp } from '../../../tools/dates'
import { Text, useClock, useFormat } from '../../../ui'

/** Says when the spot's forecast next satisfies the values of the form. */
export function NextMatch({ control }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatDay, formatTime, timeZone } = useFormat()
  const now = useClock()
  const alert = useWatch({ control })
  const { data: forecast, error } = useCachedQuery(
    api.endpoints.getSpotForecast,
    { spotId: alert.spotId },
    { offline: OFFLINE_POLICY.public, skip: !alert.spotId }
  )

  function formatPeriod({ start, end }) {
    const formatDayAndTime = (time) => `${formatDay(time, now, 'EEEE')} ${formatTime(time)}`
    const isSingleDay = toCalendarDate(start, timeZone) === toCalendarDate(end - 1, timeZone)
    return isSingleDay
      ? `${formatDayAndTime(start)}–${formatTime(end)}`
      : `${formatDayAndTime(start)} – ${formatDayAndTime(end)}`
  }

  function getMessage() {
    if (!alert.spotId) return t('alerts.forecast.noSpot')
    if (!forecast) return t(error ? 'alerts.forecast.unavailable' : 'alerts.forecast.loading')
    const hasFuturePoints = forecast.items.some(({ time }) => toTimestamp(time) > now)
    if (!hasFuturePoints) return t('alerts.forecast.unavailable')
    const match = findNextMatch(alert, forecast.items, now, timeZone)
    if (!match) return t('alerts.forecast.noMatch')
    return t('alerts.forecast.nextMatch', { period: formatPeriod(match) })
  }

  return (
    <Text variant="small" color="textMuted" style={tw`text-center`}>
      {getMessage()}
    </Text>
  )
}
