import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Skeleton } from '../../../ui'

const BODY_LINE_COUNT = 8

export function ArticleSkeleton() {
  const { tw } = useTheme()
  return (
    <>
      <Skeleton style={tw`aspect-8/5 rounded-none`} />
      <View style={tw`gap-3 p-5`}>
        <Skeleton style={tw`h-3 w-1/4`} />
        <Skeleton style={tw`h-7`} />
        <Skeleton style={tw`h-7 w-2/3`} />
        <Skeleton style={tw`mb-3 h-3 w-1/2`} />
        {Array.from({ length: BODY_LINE_COUNT }, (_, index) => (
          <Skeleton key={index} style={tw`h-4`} />
        ))}
      </View>
    </>
  )
}
