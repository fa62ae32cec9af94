import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Dialog, Portal } from 'react-native-paper'

import { useTheme } from '../../styles'
import { Button } from '../Button'
import { Text } from '../Text'

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer
}) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={() => onAnswer(false)}
        style={tw`rounded-control border border-divider`}
      >
        <Dialog.Content role="alertdialog" style={tw`gap-3 pb-2`}>
          <Text variant="headline" role="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </Dialog.Content>
        <View style={tw`flex-row flex-wrap justify-end gap-2 px-4 pb-4 pt-2`}>
          <Button
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            testID="confirm-button"
            variant={isDestructive ? 'danger' : 'filled'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </View>
      </Dialog>
    </Portal>
  )
}
