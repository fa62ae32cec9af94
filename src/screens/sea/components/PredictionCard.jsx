import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { addCalendarDays, toCalendarDate } from '../../../tools/dates'
import { Card, EmptyState, QueryView, Skeleton, Text, useFormat } from '../../../ui'
import { DayEvents } from './DayEvents'
import { EventColumns } from './EventColumns'

/** The frame of the tide and the current: a chart (`children`), two days of events and the age. */
export function PredictionCard({
  title,
  status,
  query,
  events,
  EventRow,
  empty,
  note,
  now,
  children
}) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatAge, timeZone } = useFormat()
  const today = toCalendarDate(now, timeZone)
  const tomorrow = addCalendarDays(today, 1)

  function renderTable({ items, updatedAt }) {
    const isCovered = items.some(({ time }) =>
      [today, tomorrow].includes(toCalendarDate(time, timeZone))
    )
    if (!isCovered) return <EmptyState isCompact {...empty} />

    const footnotes = [note, t('sea.tableUpdated', { age: formatAge(updatedAt, now) })]
    return (
      <View style={tw`gap-3`}>
        {children}
        <EventColumns>
          <DayEvents title={t('time.today')} date={today} events={events} EventRow={EventRow} />
          <DayEvents
            title={t('time.tomorrow')}
            date={tomorrow}
            events={events}
            EventRow={EventRow}
          />
        </EventColumns>
        <Text variant="caption" color="textMuted">
          {footnotes.filter(Boolean).join('\n')}
        </Text>
      </View>
    )
  }

  return (
    <Card title={title} accessory={status}>
      <QueryView isCompact query={query} skeleton={<Skeleton style={tw`h-64`} />}>
        {renderTable}
      </QueryView>
    </Card>
  )
}
