import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Card, FieldMessage, SelectField, Switch, Text } from '../../../ui'
import { useAlertFormat } from '../useAlertFormat'

const HOURS = Array.from({ length: 24 }, (_, hour) => hour)
const DEFAULT_FROM_HOUR = 7
const DEFAULT_TO_HOUR = 21

export function HoursField({ control }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatHour } = useAlertFormat()
  const fromField = useController({ control, name: 'fromHour' }).field
  const toField = useController({ control, name: 'toHour' }).field
  const isLimited = fromField.value !== null
  const isOvernight = isLimited && toField.value > 0 && toField.value < fromField.value

  function handleToggle(shouldLimit) {
    fromField.onChange(shouldLimit ? DEFAULT_FROM_HOUR : null)
    toField.onChange(shouldLimit ? DEFAULT_TO_HOUR : null)
  }

  // Leaving out the other field's hour makes an empty range impossible.
  const renderHourField = (label, field, excludedHour) => (
    <SelectField
      label={label}
      options={HOURS.filter((hour) => hour !== excludedHour).map((hour) => ({
        value: hour,
        label: formatHour(hour)
      }))}
      value={field.value}
      onChange={field.onChange}
      style={tw`min-w-28 flex-1`}
    />
  )

  return (
    <Card style={tw`py-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1`}>
          <Text variant="subtitle" role="heading">
            {t('alerts.editor.limitHours')}
          </Text>
          <Text variant="small" color="textMuted">
            {t(isLimited ? 'alerts.editor.localTime' : 'alerts.editor.allDay')}
          </Text>
        </View>
        <Switch
          label={t('alerts.editor.limitHours')}
          value={isLimited}
          onValueChange={handleToggle}
        />
      </View>
      {isLimited && (
        <View style={tw`mb-1 mt-3 flex-row flex-wrap gap-3`}>
          {renderHourField(t('alerts.editor.fromHour'), fromField, toField.value)}
          {renderHourField(t('alerts.editor.toHour'), toField, fromField.value)}
        </View>
      )}
      <FieldMessage hint={isOvernight && t('alerts.editor.overnight')} />
    </Card>
  )
}
