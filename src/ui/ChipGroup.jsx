import { useEffect, useRef, useState } from 'react'
import { ScrollView, View } from 'react-native'

import { useTheme } from '../styles'
import { Chip } from './Chip'

// Leaves part of the previous chip in view, which shows that the row scrolls.
const SCROLL_MARGIN = 96

/** A single choice among `options` (`{ value, label }`): a scrolling row, or wrapped in a form. */
export function ChipGroup({ options, value, onChange, label, isWrapped = false, style }) {
  const { tw } = useTheme()
  const scrollViewRef = useRef(null)
  const [offsetByValue, setOffsetByValue] = useState({})
  const selectedOffset = offsetByValue[value] ?? 0

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) })
  }, [selectedOffset])

  function handleChipLayout(chipValue, { nativeEvent: { layout } }) {
    setOffsetByValue((offsets) => ({ ...offsets, [chipValue]: layout.x }))
  }

  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
      onLayout={(event) => handleChipLayout(option.value, event)}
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
      ref={scrollViewRef}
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
