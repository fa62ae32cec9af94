import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { toCalendarDate } from '../../../tools/dates'
import { Text, useFormat } from '../../../ui'

/** One column of `EventColumns`: those `events` that fall on `date` in the region. */
export function DayEvents({ title, date, events, EventRow }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { timeZone } = useFormat()
  const dayEvents = events.filter(({ time }) => toCalendarDate(time, timeZone) === date)
  // A table can end in the middle of a day, which must not look complete.
  const isLastDay = dayEvents.includes(events[events.length - 1])
  return (
    <View style={tw`gap-1`}>
      <Text variant="overline" color="textMuted" role="heading">
        {title}
      </Text>
      {dayEvents.map((event) => (
        <EventRow key={event.time} event={event} />
      ))}
      {(dayEvents.length === 0 || isLastDay) && (
        <Text variant="small" color="textMuted">
          {t(isLastDay ? 'sea.tableEnd' : 'sea.noEvents')}
        </Text>
      )}
    </View>
  )
}
