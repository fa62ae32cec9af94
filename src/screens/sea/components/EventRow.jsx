import { useWindowDimensions, View } from 'react-native'

import { useTheme } from '../../../styles'
import { Text, useFormat } from '../../../ui'

const NAME_WIDTH = 42

export function EventRow({ icon, name, time, value, label }) {
  const { tw } = useTheme()
  const { fontScale } = useWindowDimensions()
  const { formatTime } = useFormat()
  return (
    <View accessible aria-label={label} style={tw`flex-row flex-wrap items-center gap-x-1`}>
      <View style={tw`w-4 items-center`}>{icon}</View>
      <Text variant="small" style={{ minWidth: NAME_WIDTH * fontScale }}>
        {name}
      </Text>
      <Text variant="number" style={tw`text-[16px]`}>
        {formatTime(time)}
      </Text>
      <Text variant="numberSmall" color="textMuted">
        {value}
      </Text>
    </View>
  )
}
