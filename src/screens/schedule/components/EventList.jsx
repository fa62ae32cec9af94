import { useTranslation } from 'react-i18next'

import { useTheme } from '../../../styles'
import { capitalizeFirst } from '../../../tools/text'
import { QueryList, Text, useFormat } from '../../../ui'
import { buildEventRows } from '../buildEventRows'
import { useSetEventSaved } from '../useSeason'
import { useToday } from '../useToday'
import { EventRow } from './EventRow'

const getRowType = (row) => row.type

/** Lists `events` by month, with a bookmark on each. `events` is undefined until it has loaded. */
export function EventList({ query, events, savedEvents = [], empty }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatDate } = useFormat()
  const today = useToday()
  const setEventSaved = useSetEventSaved()
  const savedIds = new Set(savedEvents.map(({ id }) => id))

  function renderRow({ item: row, index }) {
    if (row.type === 'event') {
      return (
        <EventRow
          event={row.event}
          today={today}
          isSaved={savedIds.has(row.id)}
          onSavedChange={(isSaved) => setEventSaved(row.event, isSaved)}
        />
      )
    }
    return (
      <Text
        variant="headline"
        role="heading"
        style={tw.style('px-4 pb-2', index > 0 ? 'pt-5' : 'pt-3')}
      >
        {row.type === 'past'
          ? t('schedule.past')
          : capitalizeFirst(formatDate(row.month, 'LLLL yyyy'))}
      </Text>
    )
  }

  return (
    <QueryList
      query={{ ...query, data: events && buildEventRows(events, today) }}
      renderItem={renderRow}
      getItemType={getRowType}
      contentContainerStyle={tw`pb-4`}
      empty={empty}
    />
  )
}
