import { useWindowDimensions, View } from 'react-native'

import { useTheme } from '../../styles'
import { COMPASS_POINTS } from '../../tools/compass'
import { Text } from '../../ui'
import { CompassRose, HUB_RATIO } from './components/CompassRose'
import { SectorButton } from './components/SectorButton'

const MAX_ROSE_SIZE = 264
// The padding of a screen and of a card, on both sides.
const HORIZONTAL_INSET = 66

/** A rose of 16 pressable sectors around `centerText`, sized to fit inside a card. */
export function CompassSelector({ label, selectedPoints, onToggle, centerText, isSingleChoice }) {
  const { tw } = useTheme()
  const size = Math.min(MAX_ROSE_SIZE, useWindowDimensions().width - HORIZONTAL_INSET)
  return (
    <View
      role={isSingleChoice ? 'radiogroup' : 'group'}
      aria-label={label}
      style={[tw`-mt-2 self-center`, { width: size, height: size }]}
    >
      <CompassRose size={size} directions={selectedPoints} />
      <View style={tw`absolute inset-0 items-center justify-center`}>
        <Text
          variant="number"
          maxFontSizeMultiplier={1.2}
          style={[tw`text-center text-base`, { width: size * HUB_RATIO * 0.85 }]}
        >
          {centerText}
        </Text>
      </View>
      {COMPASS_POINTS.map((point) => (
        <SectorButton
          key={point}
          role={isSingleChoice ? 'radio' : 'checkbox'}
          point={point}
          roseSize={size}
          isSelected={selectedPoints.includes(point)}
          onPress={() => onToggle(point)}
        />
      ))}
    </View>
  )
}
