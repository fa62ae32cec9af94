import { View } from 'react-native'

import { useTheme } from '../../styles'
import { Skeleton } from './Skeleton'

export function SkeletonRows({ rowCount = 6 }) {
  const { tw } = useTheme()
  return Array.from({ length: rowCount }, (_, index) => (
    <View
      key={index}
      style={tw`flex-row items-center gap-4 border-b border-divider bg-surface p-4`}
    >
      <Skeleton style={tw`h-12 w-12`} />
      <View style={tw`flex-1 gap-2`}>
        <Skeleton style={tw`h-4 w-3/4`} />
        <Skeleton style={tw`h-3 w-1/2`} />
      </View>
    </View>
  ))
}
