import { View } from 'react-native'

import { useTheme } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'

const COLORS_BY_TONE = {
  neutral: { background: 'surfaceVariant', content: 'text' },
  primary: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  strong: { background: 'text', content: 'background' },
  notice: { background: 'notice', content: 'onNotice' },
  error: { background: 'error', content: 'onError' }
}

/** A short status label, such as "Sold". */
export function Tag({ label, icon, tone = 'neutral', style }) {
  const { tw, colors } = useTheme()
  const { background, content } = COLORS_BY_TONE[tone]
  return (
    <View
      style={[
        tw`flex-row items-center gap-1 self-start rounded-md px-2 py-1`,
        { backgroundColor: colors[background] },
        style
      ]}
    >
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text variant="caption" color={content} style={tw`shrink font-body-bold`}>
        {label}
      </Text>
    </View>
  )
}
