import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Card, Skeleton } from '../../../ui'

const CARD_COUNT = 6

export function AdGridSkeleton() {
  const { tw } = useTheme()
  return (
    <View style={tw`flex-row flex-wrap px-2.5`}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View key={index} style={tw`w-1/2 px-1.5 pb-3`}>
          <Card style={tw`p-0`}>
            <Skeleton style={tw`aspect-8/7 rounded-none`} />
            <View style={tw`gap-2 p-3`}>
              <Skeleton style={tw`h-4 w-1/3`} />
              <Skeleton style={tw`h-3`} />
              <Skeleton style={tw`h-3 w-2/3`} />
            </View>
          </Card>
        </View>
      ))}
    </View>
  )
}
