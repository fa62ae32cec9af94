import { useWindowDimensions, View } from 'react-native'

import { useTheme } from '../../../styles'
import { Skeleton } from '../../../ui'

const MARKER_OFFSETS = ['60%', '30%', '55%', '18%', '48%']

export function MapSkeleton() {
  const { tw } = useTheme()
  const { height } = useWindowDimensions()
  return (
    <View style={[tw`shrink justify-between p-3 pt-10`, { height }]}>
      {MARKER_OFFSETS.map((left) => (
        <Skeleton key={left} style={[tw`h-7 w-16 rounded-full`, { left }]} />
      ))}
      <Skeleton style={tw`h-32 rounded-card`} />
    </View>
  )
}
