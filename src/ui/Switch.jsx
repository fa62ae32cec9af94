import { Switch as PaperSwitch } from 'react-native-paper'

export function Switch({ label, value, ...switchProps }) {
  return (
    <PaperSwitch
      accessible
      aria-label={label}
      aria-checked={value}
      value={value}
      {...switchProps}
    />
  )
}
