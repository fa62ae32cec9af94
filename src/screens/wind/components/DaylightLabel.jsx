import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { getStartOfDay, HOUR_MS } from '../../../tools/dates'
import { getSunTimes } from '../../../tools/daylight'
import { Icon, Text, useFormat } from '../../../ui'

export function DaylightLabel({ date, lat, lon }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatTime, timeZone } = useFormat()
  const noon = getStartOfDay(date, timeZone) + 12 * HOUR_MS
  const { sunrise, sunset } = getSunTimes(noon, { lat, lon })
  if (!sunrise || !sunset) return null

  const times = { sunrise: formatTime(sunrise), sunset: formatTime(sunset) }
  return (
    <View
      accessible
      aria-label={t('wind.forecast.daylight', times)}
      style={tw`ml-auto flex-row items-center gap-1`}
    >
      <Icon name="weather-sunset" size={16} />
      <Text variant="caption" color="textMuted">
        {`${times.sunrise}–${times.sunset}`}
      </Text>
    </View>
  )
}
