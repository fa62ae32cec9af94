import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Skeleton } from '../../../ui'

export function EditionSkeleton() {
  const { tw } = useTheme()
  return (
    <View style={tw`items-center gap-4 p-8`}>
      <Skeleton style={tw`aspect-3/4 w-3/5`} />
      <Skeleton style={tw`h-5 w-1/2`} />
      <Skeleton style={tw`h-2 w-full`} />
    </View>
  )
}
