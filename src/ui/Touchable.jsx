import { Pressable } from 'react-native'

const PRESSED_STYLE = { opacity: 0.6 }

/** A pressable area with the button role and pressed feedback. */
export function Touchable({ style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  )
}
