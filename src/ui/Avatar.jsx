import { View } from 'react-native'

import { useTheme } from '../styles'
import { getInitials } from '../tools/text'
import { Icon } from './Icon'
import { Text } from './Text'

export function Avatar({ name, size = 40 }) {
  const { tw } = useTheme()
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center rounded-full bg-primary-container`,
        { width: size, height: size }
      ]}
    >
      {name ? (
        <Text
          variant="bodyStrong"
          color="onPrimaryContainer"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="account-outline" size={size * 0.55} color="onPrimaryContainer" />
      )}
    </View>
  )
}
