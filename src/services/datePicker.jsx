import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { format } from 'date-fns/format'
import { useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'

/** The pickers display a Date in the phone's zone, so a calendar date maps to local midnight. */
function toLocalDate(calendarDate) {
  const [year, month, day] = calendarDate.split('-').map(Number)
  return new Date(year, month - 1, day)
}

function AndroidDialog(pickerProps) {
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(pickerProps))
  useEffect(() => {
    openDialog()
    return () => {
      DateTimePickerAndroid.dismiss('date')
    }
  }, [])
  return null
}

/**
 * Open while mounted: a dialog on Android and an inline calendar on iOS.
 * `value`, `minDate`, `maxDate` and the argument of `onSelect` are 'YYYY-MM-DD'.
 */
export function DatePicker({ value, minDate, maxDate, onSelect, onDismiss, appearance }) {
  const pickerProps = {
    mode: 'date',
    value: toLocalDate(value),
    minimumDate: toLocalDate(minDate),
    maximumDate: toLocalDate(maxDate),
    onValueChange: (_event, date) => onSelect(format(date, 'yyyy-MM-dd')),
    onDismiss
  }
  if (Platform.OS === 'android') return <AndroidDialog {...pickerProps} onError={onDismiss} />
  return (
    <DateTimePicker
      {...pickerProps}
      display="inline"
      locale={appearance.language}
      accentColor={appearance.accentColor}
      themeVariant={appearance.isDark ? 'dark' : 'light'}
    />
  )
}
