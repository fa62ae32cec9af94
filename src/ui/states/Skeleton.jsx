import { View } from 'react-native'

import { useTheme } from '../../styles'

/** One placeholder block; `style` gives it the shape of the content that it stands for. */
export function Skeleton({ style }) {
  const { tw } = useTheme()
  return <View style={[tw`rounded-thumbnail bg-divider`, style]} />
}
