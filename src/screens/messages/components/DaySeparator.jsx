import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { capitalizeFirst } from '../../../tools/text'
import { Text, useClock, useFormat } from '../../../ui'

export function DaySeparator({ instant }) {
  const { tw } = useTheme()
  const { formatDay } = useFormat()
  const dayText = useClock((now) => formatDay(instant, now, 'EEEE d MMMM'))
  return (
    <View style={tw`mb-3 mt-1 self-center rounded-full bg-surface-variant px-3 py-1`}>
      <Text variant="caption" color="textMuted" role="heading" style={tw`font-body-medium`}>
        {capitalizeFirst(dayText)}
      </Text>
    </View>
  )
}
