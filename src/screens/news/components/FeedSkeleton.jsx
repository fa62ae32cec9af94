import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Card, Skeleton } from '../../../ui'

const ROW_COUNT = 6

export function FeedSkeleton({ hasLeadStory = false }) {
  const { tw } = useTheme()
  const textLines = (
    <>
      <Skeleton style={tw`h-3 w-1/3`} />
      <Skeleton style={tw`h-4 w-11/12`} />
      <Skeleton style={tw`h-4 w-2/3`} />
      <Skeleton style={tw`h-3 w-1/4`} />
    </>
  )
  return (
    <>
      {hasLeadStory && (
        <Card style={tw`mx-4 mb-3 p-0`}>
          <Skeleton style={tw`aspect-video rounded-none`} />
          <View style={tw`gap-3 p-4`}>{textLines}</View>
        </Card>
      )}
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View
          key={index}
          style={tw`flex-row items-center gap-3 border-b border-divider bg-surface px-4 py-3`}
        >
          <View style={tw`flex-1 gap-2`}>{textLines}</View>
          <Skeleton style={tw`aspect-5/4 w-[29%]`} />
        </View>
      ))}
    </>
  )
}
