import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Skeleton } from '../../../ui'

export function SeaSkeleton() {
  const { tw } = useTheme()
  return (
    <View style={tw`gap-3 pt-3`}>
      <Skeleton style={tw`h-12 rounded-card`} />
      <View style={tw`flex-row gap-3`}>
        <Skeleton style={tw`h-32 flex-1 rounded-card`} />
        <Skeleton style={tw`h-32 flex-1 rounded-card`} />
      </View>
      <Skeleton style={tw`h-80 rounded-card`} />
    </View>
  )
}
