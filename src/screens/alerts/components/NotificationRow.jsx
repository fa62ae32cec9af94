import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Text, Touchable, useClock, useFormat, WindPill } from '../../../ui'

export function NotificationRow({ notification }) {
  const { spotId, spotName, firedAt, speedKn, gustKn, dirDeg } = notification
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const { formatDay, formatDirection, formatSpeed, formatTime } = useFormat()
  const day = useClock((now) => formatDay(firedAt, now, 'EEE d MMM'))

  const speed = formatSpeed(speedKn)
  const wind =
    dirDeg === null ? speed : t('alerts.history.wind', { speed, point: formatDirection(dirDeg) })
  const gust = gustKn !== null && t('alerts.history.gust', { speed: formatSpeed(gustKn) })
  return (
    <Touchable
      onPress={() => navigation.navigate('Spot', { spotId })}
      style={tw`flex-row items-center gap-3 border-b border-divider bg-surface px-4 py-3`}
    >
      <View style={tw`flex-1`}>
        <Text variant="overline" color="accent">
          {`${day} · ${formatTime(firedAt)}`}
        </Text>
        <Text variant="subtitle">{spotName}</Text>
        <Text variant="small" color="textMuted">
          {gust ? `${wind} · ${gust}` : wind}
        </Text>
      </View>
      <WindPill speedKn={speedKn} dirDeg={dirDeg} />
    </Touchable>
  )
}
