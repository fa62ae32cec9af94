import { useTheme } from '../../../styles'
import { IconButton } from '../../../ui'

export function MapButton(props) {
  const { tw } = useTheme()
  return (
    <IconButton
      color="primary"
      style={tw`rounded-full border border-divider bg-surface`}
      {...props}
    />
  )
}
