import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { useServices } from '../../../services'
import { useTheme } from '../../../styles'
import { addCalendarDays } from '../../../tools/dates'
import { FieldMessage, PickerField, useFormat } from '../../../ui'
import { getDatePattern } from '../getDatePattern'
import { useRegionDate } from '../useRegionDate'

const MAX_DAYS_AHEAD = 730

const getLaterDate = (firstDate, secondDate) => (firstDate > secondDate ? firstDate : secondDate)

export function DateRangeField({ control }) {
  const { t } = useTranslation()
  const { tw, colors, isDark } = useTheme()
  const { formatDate, language } = useFormat()
  const { DatePicker } = useServices().datePicker
  const today = useRegionDate()
  const [openFieldName, setOpenFieldName] = useState(null)
  const { field, fieldState } = useController({
    control,
    name: 'dates',
    rules: { validate: ({ toDate }) => toDate >= today || t('errors.crew_dates_past') }
  })
  const dates = field.value
  const minDate = openFieldName === 'toDate' ? getLaterDate(today, dates.fromDate) : today

  function handlePress(fieldName) {
    Keyboard.dismiss()
    setOpenFieldName(fieldName === openFieldName ? null : fieldName)
  }

  function handleSelect(date) {
    const { fromDate, toDate } = { ...dates, [openFieldName]: date }
    field.onChange({ fromDate, toDate: getLaterDate(fromDate, toDate) })
    setOpenFieldName(null)
  }

  return (
    <View>
      <View style={tw`flex-row gap-3`}>
        {['fromDate', 'toDate'].map((fieldName) => (
          <PickerField
            key={fieldName}
            icon={fieldName === openFieldName ? 'chevron-up' : 'calendar-month-outline'}
            label={t(`crew.fields.${fieldName}`)}
            text={formatDate(dates[fieldName], getDatePattern(dates[fieldName], today, 'd MMM'))}
            onPress={() => handlePress(fieldName)}
            style={tw`flex-1`}
          />
        ))}
      </View>
      <FieldMessage error={fieldState.error?.message} hint={t('crew.editor.datesHint')} />
      {openFieldName && (
        <DatePicker
          key={openFieldName}
          value={getLaterDate(dates[openFieldName], minDate)}
          minDate={minDate}
          maxDate={addCalendarDays(today, MAX_DAYS_AHEAD)}
          appearance={{ language, isDark, accentColor: colors.primary }}
          onSelect={handleSelect}
          onDismiss={() => setOpenFieldName(null)}
        />
      )}
    </View>
  )
}
