import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Skeleton } from '../../../ui'

export function AdSkeleton() {
  const { tw } = useTheme()
  return (
    <>
      <Skeleton style={tw`aspect-8/7 rounded-none`} />
      <View style={tw`gap-3 p-4`}>
        <Skeleton style={tw`h-3 w-1/5`} />
        <Skeleton style={tw`h-6 w-4/5`} />
        <Skeleton style={tw`h-8 w-1/3`} />
        <Skeleton style={tw`mt-3 h-24`} />
      </View>
    </>
  )
}
