import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Skeleton } from '../../../ui'

export function SpotSkeleton() {
  const { tw } = useTheme()
  return (
    <View style={tw`gap-3 px-4 pt-3`}>
      <Skeleton style={tw`h-36 rounded-card`} />
      <Skeleton style={tw`h-88 rounded-card`} />
      <Skeleton style={tw`h-44 rounded-card`} />
    </View>
  )
}
