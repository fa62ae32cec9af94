import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Text } from '../../../ui'

const LABEL_HALF_HEIGHT = 8

export function SpeedAxis({ axis }) {
  const { tw } = useTheme()
  return (
    <View aria-hidden style={{ height: axis.height }}>
      {axis.ticks.map(({ value, y }) => (
        <Text
          key={value}
          variant="caption"
          color="textMuted"
          allowFontScaling={false}
          style={[tw`absolute right-1.5 font-numeric`, { top: y - LABEL_HALF_HEIGHT }]}
        >
          {value}
        </Text>
      ))}
    </View>
  )
}
