import { ActivityIndicator } from 'react-native'

import { useTheme } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const COLORS_BY_VARIANT = {
  filled: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  danger: { background: 'error', content: 'onError' },
  text: { content: 'primary' },
  dangerText: { content: 'error' }
}

function getButtonColors(variant, disabled) {
  const { background, content } = COLORS_BY_VARIANT[variant]
  if (!disabled) return { background, content }
  return { background: background && 'surfaceVariant', content: 'textMuted' }
}

/** The label wraps at large font sizes. `isLoading` also prevents a second press. */
export function Button({ label, icon, variant = 'filled', isLoading, disabled, style, ...props }) {
  const { tw, colors } = useTheme()
  const { background, content } = getButtonColors(variant, disabled)
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        tw`min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-2`,
        { backgroundColor: colors[background] },
        style
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={content} />}
      <Text variant="bodyStrong" color={content} style={tw`shrink text-center`}>
        {label}
      </Text>
    </Touchable>
  )
}
