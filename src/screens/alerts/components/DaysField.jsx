import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { toggleValue, WEEK_DAYS } from '../../../tools/alerts'
import { Card, FieldMessage, Text, Touchable } from '../../../ui'
import { useAlertFormat } from '../useAlertFormat'

export function DaysField({ control }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatWeekDay } = useAlertFormat()
  const { field, fieldState } = useController({
    control,
    name: 'activeDays',
    rules: { validate: (days) => days.length > 0 || t('alerts.editor.daysRequired') }
  })

  function renderDay(day) {
    const isSelected = field.value.includes(day)
    return (
      <Touchable
        key={day}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={formatWeekDay(day, 'EEEE')}
        onPress={() => field.onChange(toggleValue(WEEK_DAYS, field.value, day))}
        style={tw`min-h-12 max-w-14 flex-1 justify-center px-0.5`}
      >
        <View
          style={tw.style(
            'aspect-square items-center justify-center rounded-full',
            isSelected ? 'bg-primary' : 'bg-surface-variant'
          )}
        >
          <Text
            variant="smallStrong"
            color={isSelected ? 'onPrimary' : 'textMuted'}
            maxFontSizeMultiplier={1.4}
          >
            {formatWeekDay(day, 'EEEEE')}
          </Text>
        </View>
      </Touchable>
    )
  }

  return (
    <Card
      title={t('alerts.editor.days')}
      style={tw.style('pb-3', fieldState.error && 'border-error')}
    >
      <View style={tw`-mx-0.5 -mt-2 flex-row justify-between`}>{WEEK_DAYS.map(renderDay)}</View>
      <FieldMessage error={fieldState.error?.message} />
    </Card>
  )
}
