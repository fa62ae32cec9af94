import { Switch as PaperSwitch } from 'react-native-paper'

export function Switch({ label, ...switchProps }) {
  return <PaperSwitch aria-label={label} {...switchProps} />
}
