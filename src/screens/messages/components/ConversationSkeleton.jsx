import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Skeleton } from '../../../ui'

export function ConversationSkeleton() {
  const { tw } = useTheme()
  return (
    <View style={tw`gap-3 p-4`}>
      <Skeleton style={tw`h-16 w-2/3 self-end rounded-card`} />
      <Skeleton style={tw`h-12 w-1/2 rounded-card`} />
      <Skeleton style={tw`h-12 w-2/5 self-end rounded-card`} />
      <Skeleton style={tw`h-20 w-3/4 rounded-card`} />
    </View>
  )
}
