import { View } from 'react-native'

import { useTheme } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'

const STYLE_BY_TONE = {
  notice: { classes: 'bg-notice', color: 'onNotice', icon: 'information-outline' },
  info: {
    classes: 'bg-primary-container',
    color: 'onPrimaryContainer',
    icon: 'information-outline'
  },
  error: { classes: 'border border-error bg-surface', color: 'error', icon: 'alert-circle-outline' }
}

/** An inline message. `children` follow the text, typically a button. */
export function Notice({ message, tone = 'notice', icon, style, children }) {
  const { tw } = useTheme()
  const toneStyle = STYLE_BY_TONE[tone]
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[tw.style('flex-row gap-3 rounded-thumbnail p-3', toneStyle.classes), style]}
    >
      <Icon name={icon ?? toneStyle.icon} size={20} color={toneStyle.color} />
      <View style={tw`flex-1 items-start`}>
        <Text variant="small" color={toneStyle.color}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  )
}
