import { View } from 'react-native'

import { useTheme } from '../styles'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** `accessory` is a string or an element shown opposite `title`. */
export function Card({ title, accessory, onPress, style, children, ...props }) {
  const { tw } = useTheme()
  const Container = onPress ? Touchable : View
  return (
    <Container
      onPress={onPress}
      style={[tw`overflow-hidden rounded-card border border-divider bg-surface p-4`, style]}
      {...props}
    >
      {title && (
        <View style={tw`mb-3 flex-row flex-wrap items-center justify-between gap-x-3`}>
          <Text variant="subtitle" role="heading">
            {title}
          </Text>
          {typeof accessory === 'string' ? (
            <Text variant="small" color="textMuted">
              {accessory}
            </Text>
          ) : (
            accessory
          )}
        </View>
      )}
      {children}
    </Container>
  )
}
