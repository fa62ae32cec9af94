import { View } from 'react-native'

import { useTheme, WIND_BAND_COLORS } from '../../../styles'
import { getWindBand } from '../../../tools/wind'
import { Text, useFormat } from '../../../ui'

/** A forecast speed as a whole number, coloured by the rounded knots. */
export function SpeedCell({ speedKn, style }) {
  const { tw } = useTheme()
  const { formatSpeedValue } = useFormat()
  const { fill, text } =
    WIND_BAND_COLORS[speedKn == null ? 'outdated' : getWindBand(Math.round(speedKn))]
  return (
    <View
      testID="speed-cell"
      style={[tw`h-6 items-center justify-center rounded`, { backgroundColor: fill }, style]}
    >
      <Text
        variant="numberSmall"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
        style={[tw`font-numeric-bold`, { color: text }]}
      >
        {formatSpeedValue(speedKn, 0)}
      </Text>
    </View>
  )
}
