import { View } from 'react-native'

import { useTheme, WIND_BAND_COLORS } from '../styles'
import { getDownwindDegrees } from '../tools/compass'
import { getWindBand } from '../tools/wind'
import { DirectionArrow } from './DirectionArrow'
import { useFormat } from './hooks/useFormat'
import { Text } from './Text'

/**
 * A wind speed in the user's unit, on its band's colour, with a downwind arrow. A reading is round;
 * a forecast is a square cell with a whole number. A null `speedKn` shows a grey dash.
 */
export function WindPill({
  speedKn,
  dirDeg,
  isOutdated = false,
  isForecast = false,
  maxFontSizeMultiplier = 1.3,
  style,
  testID
}) {
  const { tw } = useTheme()
  const { formatSpeedValue } = useFormat()
  const band = getWindBand(isForecast ? Math.round(speedKn) : speedKn)
  const bandColors = WIND_BAND_COLORS[isOutdated || speedKn == null ? 'outdated' : band]
  return (
    <View
      testID={testID}
      style={[
        tw`min-w-13 flex-row items-center justify-center gap-1 px-2 py-0.5`,
        isForecast ? tw`rounded-md` : tw`rounded-full`,
        { backgroundColor: bandColors.fill },
        style
      ]}
    >
      {dirDeg != null && speedKn > 0 && (
        <DirectionArrow degrees={getDownwindDegrees(dirDeg)} size={15} color={bandColors.text} />
      )}
      <Text
        variant="number"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[tw`text-[16px]`, { color: bandColors.text }]}
      >
        {formatSpeedValue(speedKn, isForecast ? 0 : 1)}
      </Text>
    </View>
  )
}
