import { View } from 'react-native'

import { useTheme, WIND_BAND_COLORS } from '../styles'
import { getDownwindDegrees } from '../tools/compass'
import { getWindBand } from '../tools/wind'
import { DirectionArrow } from './DirectionArrow'
import { useFormat } from './hooks/useFormat'
import { Text } from './Text'

/** A wind speed in the user's unit, on its band's colour, with a downwind arrow. */
export function WindPill({ speedKn, dirDeg, isOutdated = false, style, testID }) {
  const { tw } = useTheme()
  const { formatSpeedValue } = useFormat()
  const bandColors = WIND_BAND_COLORS[isOutdated ? 'outdated' : getWindBand(speedKn)]
  return (
    <View
      testID={testID}
      style={[
        tw`min-w-13 flex-row items-center justify-center gap-1 rounded-full px-2 py-0.5`,
        { backgroundColor: bandColors.fill },
        style
      ]}
    >
      {dirDeg != null && speedKn > 0 && (
        <DirectionArrow degrees={getDownwindDegrees(dirDeg)} size={15} color={bandColors.text} />
      )}
      <Text
        variant="number"
        maxFontSizeMultiplier={1.3}
        style={[tw`text-[16px]`, { color: bandColors.text }]}
      >
        {formatSpeedValue(speedKn)}
      </Text>
    </View>
  )
}
