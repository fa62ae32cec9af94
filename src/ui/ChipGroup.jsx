import { ScrollView, View } from 'react-native'

import { useTheme } from '../styles'
import { Chip } from './Chip'

/** A single choice among `options` (`{ value, label }`): a scrolling row, or wrapped in a form. */
export function ChipGroup({ options, value, onChange, label, isWrapped = false, style }) {
  const { tw } = useTheme()
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ))
  if (isWrapped) {
    return (
      <View role="radiogroup" aria-label={label} style={[tw`flex-row flex-wrap gap-x-2`, style]}>
        {chips}
      </View>
    )
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[tw`shrink-0 grow-0`, style]}
      contentContainerStyle={tw`gap-2 px-4 py-1`}
    >
      {chips}
    </ScrollView>
  )
}
