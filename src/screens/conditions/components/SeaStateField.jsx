import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { INPUT_LIMITS } from '../../../store'
import { useTheme } from '../../../styles'
import { Card, FieldMessage, Icon, Text, Touchable } from '../../../ui'

const ICON_BY_SEA_STATE = { flat: 'minus', choppy: 'wave', waves: 'waves' }

export function SeaStateField({ control }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { field, fieldState } = useController({
    control,
    name: 'seaState',
    rules: { required: t('conditions.seaStateRequired') }
  })

  function renderOption(seaState) {
    const isSelected = seaState === field.value
    const color = isSelected ? 'onPrimary' : 'text'
    return (
      <Touchable
        key={seaState}
        role="radio"
        aria-checked={isSelected}
        onPress={() => field.onChange(seaState)}
        style={tw.style(
          'flex-1 items-center rounded-thumbnail px-1 py-2',
          isSelected ? 'bg-primary' : 'bg-surface-variant'
        )}
      >
        <Icon name={ICON_BY_SEA_STATE[seaState]} color={color} />
        <Text variant="smallStrong" color={color} style={tw`text-center`}>
          {t(`conditions.seaStates.${seaState}`)}
        </Text>
      </Touchable>
    )
  }

  return (
    <Card title={t('conditions.seaState')} style={fieldState.invalid && tw`border-error`}>
      <View role="radiogroup" aria-label={t('conditions.seaState')} style={tw`flex-row gap-2`}>
        {INPUT_LIMITS.ConditionReportInput.seaState.enum.map(renderOption)}
      </View>
      <FieldMessage error={fieldState.error?.message} />
    </Card>
  )
}
