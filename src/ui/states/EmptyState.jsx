import { ScrollView, View } from 'react-native'

import { useTheme } from '../../styles'
import { Button } from '../Button'
import { Icon } from '../Icon'
import { Text } from '../Text'

/** `action` holds Button props. `isCompact` fits the state inside a card or a section. */
export function EmptyState({ icon, title, message, action, isCompact = false }) {
  const { tw } = useTheme()
  const content = (
    <View
      style={tw.style('items-center justify-center gap-2', isCompact ? 'p-4' : 'grow px-8 py-10')}
    >
      <View
        style={tw.style(
          'items-center justify-center rounded-full bg-primary-container',
          isCompact ? 'h-14 w-14' : 'mb-3 h-28 w-28'
        )}
      >
        <Icon name={icon} size={isCompact ? 28 : 52} color="onPrimaryContainer" />
      </View>
      <Text variant={isCompact ? 'subtitle' : 'headline'} role="heading" style={tw`text-center`}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant={isCompact ? 'small' : 'body'} color="textMuted" style={tw`text-center`}>
          {message}
        </Text>
      )}
      {action && (
        <Button variant={isCompact ? 'tonal' : 'filled'} style={tw`mt-3 px-6`} {...action} />
      )}
    </View>
  )
  if (isCompact) return content
  // A small screen or a large font can make the state taller than the space that it has.
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`grow`}>
      {content}
    </ScrollView>
  )
}
