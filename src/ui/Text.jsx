import { Text as NativeText } from 'react-native'

import { useTheme } from '../styles'

const CLASSES_BY_VARIANT = {
  display: 'font-title text-2xl',
  headline: 'font-title text-xl',
  title: 'font-title text-lg',
  subtitle: 'font-title text-base',
  body: 'font-body text-base',
  bodyStrong: 'font-body-medium text-base',
  small: 'font-body text-sm',
  smallStrong: 'font-body-medium text-sm',
  caption: 'font-body text-xs',
  overline: 'font-body-bold text-xs uppercase tracking-wider',
  numberHuge: 'font-numeric-bold text-3xl',
  numberLarge: 'font-numeric-bold text-2xl',
  number: 'font-numeric-bold text-lg',
  numberSmall: 'font-numeric text-sm'
}

/** `color` is a colour token name, such as `textMuted`. */
export function Text({ variant = 'body', color = 'text', style, ...textProps }) {
  const { tw, colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[tw.style(CLASSES_BY_VARIANT[variant]), { color: colors[color] }, style]}
      {...textProps}
    />
  )
}
