import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Icon, Text } from '../../../ui'

export function IconLine({ icon, color = 'primary', text }) {
  const { tw } = useTheme()
  return (
    <View style={tw`flex-row items-center gap-4`}>
      <Icon name={icon} color={color} />
      <Text style={tw`flex-1`}>{text}</Text>
    </View>
  )
}
