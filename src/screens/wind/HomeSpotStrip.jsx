import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHomeSpotId, useSpots } from '../../store'
import { useTheme } from '../../styles'
import { isReadingOutdated, sortSpotsByLiveWind } from '../../tools/wind'
import { Icon, Skeleton, Text, Touchable, useClock, WindPill } from '../../ui'
import { useWindText } from './components/useWindText'

const ROW_CLASSES = 'min-h-12 flex-row items-center gap-2 border-b border-divider bg-surface px-4'

/** The live wind at the home spot or, until one is chosen, at the windiest spot. */
export function HomeSpotStrip() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const { describeReading, summarizeReading } = useWindText()
  const now = useClock()
  const homeSpotId = useSelector(selectHomeSpotId)
  const { data: spots, error } = useSpots()

  if (!spots && !error) {
    return (
      <View style={tw.style(ROW_CLASSES)}>
        <Skeleton style={tw`h-7 w-14 rounded-full`} />
        <Skeleton style={tw`h-3 w-1/2`} />
      </View>
    )
  }
  if (!spots?.length) return null

  const spot = spots.find(({ id }) => id === homeSpotId) ?? sortSpotsByLiveWind(spots, now)[0]
  const reading = spot.latestReading
  const isOutdated = reading !== null && isReadingOutdated(reading.time, now)
  return (
    <Touchable
      aria-label={`${spot.name}, ${describeReading(reading, isOutdated)}`}
      accessibilityHint={t('wind.openSpotHint')}
      onPress={() => navigation.navigate('Spot', { spotId: spot.id })}
      style={tw.style(ROW_CLASSES)}
    >
      <WindPill speedKn={reading?.speedKn} dirDeg={reading?.dirDeg} isOutdated={isOutdated} />
      <View style={tw`flex-1 py-1`}>
        <Text variant="smallStrong" numberOfLines={1}>
          {spot.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {summarizeReading(reading, now)}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  )
}
