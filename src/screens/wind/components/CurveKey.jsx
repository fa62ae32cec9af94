import { View } from 'react-native'
import Svg, { Line } from 'react-native-svg'

import { useTheme } from '../../../styles'
import { Text } from '../../../ui'
import { GUST_DASH_PATTERN } from './WindCurves'

/** One entry of a chart's legend. */
export function CurveKey({ label, isGust = false }) {
  const { tw, colors } = useTheme()
  return (
    <View style={tw`flex-row items-center gap-1.5`}>
      <Svg aria-hidden width={17} height={4}>
        <Line
          x2={17}
          y1={2}
          y2={2}
          stroke={isGust ? colors.accent : colors.primary}
          strokeWidth={isGust ? 1.5 : 2.5}
          strokeDasharray={isGust ? GUST_DASH_PATTERN : undefined}
        />
      </Svg>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  )
}
