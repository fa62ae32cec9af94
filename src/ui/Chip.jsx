import { View } from 'react-native'

import { useTheme } from '../styles'
import { Text } from './Text'
import { Touchable } from './Touchable'

export function Chip({ label, isSelected, ...props }) {
  const { tw } = useTheme()
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={tw`min-h-12 justify-center`}
      {...props}
    >
      <View
        style={tw.style('rounded-full px-4 py-2', isSelected ? 'bg-primary' : 'bg-surface-variant')}
      >
        <Text variant="smallStrong" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  )
}
