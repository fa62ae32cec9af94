import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Card, FieldMessage } from '../../../ui'
import { CompassSelector } from '../../alerts'

export function DirectionField({ control }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { field, fieldState } = useController({
    control,
    name: 'dir',
    rules: { required: t('conditions.directionRequired') }
  })

  return (
    <Card title={t('conditions.direction')} style={fieldState.invalid && tw`border-error`}>
      {/* Above the rose, whose lower edge is off a small screen. */}
      <View style={tw`-mt-3 mb-3`}>
        <FieldMessage error={fieldState.error?.message} />
      </View>
      <CompassSelector
        isSingleChoice
        label={t('conditions.direction')}
        selectedPoints={field.value ? [field.value] : []}
        centerText={field.value ? t(`compass.${field.value}`) : t('common.choose')}
        onToggle={field.onChange}
      />
    </Card>
  )
}
