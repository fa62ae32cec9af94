import { View } from 'react-native'

import { useTheme } from '../../styles'
import { Text } from '../Text'

/** The line under a field: its `error` or else its `hint`, and a character `counter`. */
export function FieldMessage({ error, hint, counter }) {
  const { tw } = useTheme()
  if (!error && !hint && !counter) return null
  const color = error ? 'error' : 'textMuted'
  return (
    <View style={tw`flex-row gap-3 px-1 pt-1`}>
      <Text variant="small" color={color} role={error ? 'alert' : undefined} style={tw`flex-1`}>
        {error || hint}
      </Text>
      {Boolean(counter) && (
        <Text variant="numberSmall" color={color}>
          {counter}
        </Text>
      )}
    </View>
  )
}
