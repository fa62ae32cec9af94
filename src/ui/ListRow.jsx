import { View } from 'react-native'

import { useTheme } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** A flat, divided row. A pressable row without `trailing` ends with a chevron. */
export function ListRow({
  icon,
  leading,
  title,
  description,
  value,
  trailing,
  isDestructive,
  onPress,
  ...props
}) {
  const { tw } = useTheme()
  const Container = onPress ? Touchable : View
  return (
    <Container
      onPress={onPress}
      style={tw`min-h-14 flex-row items-center gap-4 border-b border-divider bg-surface px-4 py-2`}
      {...props}
    >
      {icon ? <Icon name={icon} color={isDestructive ? 'error' : 'primary'} /> : leading}
      <View style={tw`flex-1`}>
        {/* The value moves under the title when both do not fit on one line. */}
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-4`}>
          <Text color={isDestructive ? 'error' : 'text'} style={tw`shrink`}>
            {title}
          </Text>
          {value != null && (
            <Text variant="small" color="textMuted" style={tw`shrink`}>
              {value}
            </Text>
          )}
        </View>
        {Boolean(description) && (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-right" size={20} /> : trailing}
    </Container>
  )
}
