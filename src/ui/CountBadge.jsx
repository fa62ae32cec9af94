import { View } from 'react-native'

import { useTheme } from '../styles'
import { Text } from './Text'

const MAX_DISPLAYED_COUNT = 99

/** Renders nothing when `count` is zero or absent. */
export function CountBadge({ count, style }) {
  const { tw } = useTheme()
  if (!count) return null
  return (
    <View style={[tw`min-w-4.5 items-center rounded-full bg-accent px-1 py-px`, style]}>
      <Text
        variant="caption"
        color="onAccent"
        maxFontSizeMultiplier={1.2}
        style={tw`font-body-bold`}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  )
}
