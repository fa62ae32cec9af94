import { useTheme } from '../styles'
import { Text } from './Text'

export function SectionTitle({ style, children }) {
  const { tw } = useTheme()
  return (
    <Text variant="subtitle" role="heading" style={[tw`px-4 pb-2 pt-4`, style]}>
      {children}
    </Text>
  )
}
