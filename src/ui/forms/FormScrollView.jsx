import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { useTheme } from '../../styles'

// Leaves room between the focused input and the keyboard for its helper text and the footer.
const FOOTER_CLEARANCE = 120

/** The scrolling body of a form. It keeps the focused input above the keyboard. */
export function FormScrollView(scrollViewProps) {
  const { tw } = useTheme()
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`gap-3 p-4`}
      {...scrollViewProps}
    />
  )
}
