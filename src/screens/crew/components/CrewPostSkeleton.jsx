import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Card, Skeleton } from '../../../ui'

export function CrewPostSkeleton({ cardCount, style }) {
  const { tw } = useTheme()
  return (
    <View style={[tw`gap-3 px-4`, style]}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={tw`gap-3`}>
          <Skeleton style={tw`h-3 w-1/4`} />
          <Skeleton style={tw`h-4 w-5/6`} />
          <Skeleton style={tw`h-3 w-2/3`} />
          <View style={tw`flex-row items-center gap-2`}>
            <Skeleton style={tw`h-7 w-7 rounded-full`} />
            <Skeleton style={tw`h-3 w-1/4`} />
          </View>
        </Card>
      ))}
    </View>
  )
}
