import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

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
      <CompassSelector
        isSingleChoice
        label={t('conditions.direction')}
        selectedPoints={field.value ? [field.value] : []}
        centerText={field.value ? t(`compass.${field.value}`) : t('common.choose')}
        onToggle={field.onChange}
      />
      <FieldMessage error={fieldState.error?.message} />
    </Card>
  )
}
