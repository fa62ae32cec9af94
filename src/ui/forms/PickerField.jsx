import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../styles'
import { Card } from '../Card'
import { Icon } from '../Icon'
import { Text } from '../Text'
import { FieldMessage } from './FieldMessage'

/** A field that shows `text` under its label and opens a picker when pressed. */
export function PickerField({ label, text, icon = 'chevron-down', error, onPress, style }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <View style={style}>
      <Card
        onPress={onPress}
        style={tw.style('flex-row items-center gap-2 py-3', error && 'border-error')}
      >
        <View style={tw`flex-1`}>
          <Text variant="small" color="textMuted">
            {label}
          </Text>
          <Text variant="subtitle" color={text ? 'text' : 'textMuted'}>
            {text ?? t('common.choose')}
          </Text>
        </View>
        <Icon name={icon} color="text" />
      </Card>
      <FieldMessage error={error} />
    </View>
  )
}
