import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static'

import { useTheme } from '../styles'

/** A decorative icon. `color` is a colour token name or a literal colour. */
export function Icon({ name, size = 24, color = 'textMuted', style }) {
  const { colors } = useTheme()
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  )
}
