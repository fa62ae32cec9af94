import { View } from 'react-native'

import { useTheme } from '../../../styles'

/** `fraction` is between 0 and 1. */
export function ProgressBar({ fraction, label, style }) {
  const { tw } = useTheme()
  const percentage = Math.round(Math.min(1, fraction) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[tw`h-1.5 w-full overflow-hidden rounded-full bg-divider`, style]}
    >
      <View style={[tw`h-full rounded-full bg-primary`, { width: `${percentage}%` }]} />
    </View>
  )
}
