import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTheme } from '../../styles'
import { Icon } from '../Icon'
import { IconButton } from '../IconButton'
import { ListRow } from '../ListRow'
import { Text } from '../Text'

/**
 * A bottom sheet of `options` (`{ value, label, description, icon, isDestructive }`).
 * It marks the option that equals `value`; without `value` it is a menu of actions.
 */
export function OptionSheet({ isVisible, title, options, value, onSelect, onDismiss }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const insets = useSafeAreaInsets()
  if (!isVisible) return null

  function handleSelect(option) {
    onDismiss()
    onSelect(option.value)
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.cancel')}
        style={tw`mb-0 justify-end`}
        contentContainerStyle={[
          tw`max-h-[80%] rounded-t-control border border-b-0 border-divider bg-surface`,
          { paddingBottom: insets.bottom }
        ]}
      >
        <View style={tw`flex-row items-center border-b border-divider py-2 pl-4 pr-1`}>
          <Text variant="title" role="heading" numberOfLines={2} style={tw`flex-1`}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
        </View>
        <ScrollView role="menu">
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              role="menuitem"
              aria-selected={option.value === value}
              icon={option.icon}
              title={option.label}
              description={option.description}
              isDestructive={option.isDestructive}
              trailing={option.value === value && <Icon name="check" color="primary" />}
              onPress={() => handleSelect(option)}
            />
          ))}
        </ScrollView>
      </Modal>
    </Portal>
  )
}
