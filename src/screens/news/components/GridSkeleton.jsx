import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Skeleton } from '../../../ui'

const TILE_COUNT = 7

export function GridSkeleton({ aspectRatio, hasFeaturedTile = false }) {
  const { tw } = useTheme()
  return (
    <View style={tw`flex-row flex-wrap p-2`}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <View
          key={index}
          style={tw.style('gap-2 p-2', hasFeaturedTile && index === 0 ? 'w-full' : 'w-1/2')}
        >
          <Skeleton style={{ aspectRatio }} />
          <Skeleton style={tw`h-4 w-5/6`} />
          <Skeleton style={tw`h-3 w-1/2`} />
        </View>
      ))}
    </View>
  )
}
