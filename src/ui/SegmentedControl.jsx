import { View } from 'react-native'

import { useTheme } from '../styles'
import { Text } from './Text'
import { Touchable } from './Touchable'

const HIT_SLOP = { top: 4, bottom: 4 }

export function SegmentedControl({ options, value, onChange, style }) {
  const { tw } = useTheme()
  return (
    <View role="tablist" style={[tw`flex-row rounded-control bg-surface-variant p-1`, style]}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            hitSlop={HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={tw.style(
              'min-h-10 flex-1 items-center justify-center rounded-control px-1',
              isSelected && 'bg-surface'
            )}
          >
            <Text
              variant="smallStrong"
              maxFontSizeMultiplier={1.5}
              color={isSelected ? 'primary' : 'textMuted'}
              style={tw`text-center`}
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}
