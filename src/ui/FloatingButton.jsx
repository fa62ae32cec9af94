import { useTheme } from '../styles'
import { Button } from './Button'

/** Bottom padding that keeps the last list item clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96

const SHADOW = { boxShadow: '0 3px 10px rgba(0, 0, 0, 0.28)' }

export function FloatingButton(buttonProps) {
  const { tw } = useTheme()
  return (
    <Button
      icon="plus"
      style={[tw`absolute bottom-4 right-4 min-h-14 rounded-card px-5`, SHADOW]}
      {...buttonProps}
    />
  )
}
