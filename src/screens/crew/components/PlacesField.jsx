import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Card, IconButton, Text } from '../../../ui'

export function PlacesField({ control, limits, type }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { field } = useController({ control, name: 'places' })
  const buttonProps = { color: 'onPrimaryContainer', style: tw`rounded-full bg-primary-container` }

  return (
    <Card style={tw`flex-row items-center gap-1 py-3`}>
      <View style={tw`flex-1`}>
        <Text variant="subtitle">{t('crew.fields.places')}</Text>
        <Text variant="small" color="textMuted">
          {t(type === 'request' ? 'crew.editor.placesNeeded' : 'crew.editor.placesFree')}
        </Text>
      </View>
      <IconButton
        {...buttonProps}
        icon="minus"
        label={t('crew.editor.fewerPlaces')}
        disabled={field.value <= limits.minimum}
        onPress={() => field.onChange(field.value - 1)}
      />
      <Text
        variant="numberLarge"
        aria-live="polite"
        aria-label={t('crew.placeCount', { count: field.value })}
        style={tw`min-w-10 text-center`}
      >
        {field.value}
      </Text>
      <IconButton
        {...buttonProps}
        icon="plus"
        label={t('crew.editor.morePlaces')}
        disabled={field.value >= limits.maximum}
        onPress={() => field.onChange(field.value + 1)}
      />
    </Card>
  )
}
