import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Text, useFormat } from '../../../ui'

export function DateTile({ date, isPast }) {
  const { tw } = useTheme()
  const { formatDate } = useFormat()
  const textProps = {
    color: isPast ? 'textMuted' : 'onPrimaryContainer',
    maxFontSizeMultiplier: 1.4
  }
  return (
    <View
      style={tw.style(
        'min-h-14 min-w-13 items-center justify-center rounded-thumbnail p-1.5',
        isPast ? 'bg-surface-variant' : 'bg-primary-container'
      )}
    >
      <Text variant="caption" style={tw`font-body-medium uppercase`} {...textProps}>
        {formatDate(date, 'EEE')}
      </Text>
      <Text variant="number" style={tw`text-xl`} {...textProps}>
        {formatDate(date, 'd')}
      </Text>
    </View>
  )
}
