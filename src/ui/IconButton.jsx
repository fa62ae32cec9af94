import { useTheme } from '../styles'
import { CountBadge } from './CountBadge'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export function IconButton({ icon, label, color = 'textMuted', badgeCount, style, ...props }) {
  const { tw } = useTheme()
  return (
    <Touchable
      aria-label={label}
      style={[
        tw.style('h-12 w-12 items-center justify-center', props.disabled && 'opacity-40'),
        style
      ]}
      {...props}
    >
      <Icon name={icon} color={color} />
      <CountBadge count={badgeCount} style={tw`absolute right-1 top-1`} />
    </Touchable>
  )
}
