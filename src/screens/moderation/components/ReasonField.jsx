import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { INPUT_LIMITS } from '../../../store'
import { useTheme } from '../../../styles'
import { Card, FieldMessage, Icon, ListRow } from '../../../ui'

export function ReasonField({ control }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { field, fieldState } = useController({
    control,
    name: 'reason',
    rules: { required: t('moderation.report.reasonRequired') }
  })

  function renderReason(reason) {
    const isChecked = reason === field.value
    return (
      <ListRow
        key={reason}
        role="radio"
        aria-checked={isChecked}
        leading={
          <Icon
            name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
            color={isChecked ? 'primary' : 'textMuted'}
          />
        }
        title={t(`moderation.reasons.${reason}.title`)}
        description={t(`moderation.reasons.${reason}.description`)}
        trailing={null}
        onPress={() => field.onChange(reason)}
      />
    )
  }

  return (
    <View>
      <Card role="radiogroup" style={tw.style('p-0', fieldState.invalid && 'border-error')}>
        {/* The negative margin clips the divider of the last row. */}
        <View style={tw`-mb-px`}>{INPUT_LIMITS.ReportInput.reason.enum.map(renderReason)}</View>
      </Card>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  )
}
