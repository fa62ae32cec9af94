import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { usePortCurrent, usePortTides, useSpots } from '../../store'
import { useTheme } from '../../styles'
import { addCalendarDays, toCalendarDate } from '../../tools/dates'
import { capitalizeFirst } from '../../tools/text'
import { createTideEvents } from '../../tools/tides'
import {
  Card,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  useClock,
  useFormat,
  useRefreshControl
} from '../../ui'
import { CurrentEventRow } from './components/CurrentEventRow'
import { DayEvents } from './components/DayEvents'
import { EventColumns } from './components/EventColumns'
import { GuidanceNotice } from './components/GuidanceNotice'
import { SeaSkeleton } from './components/SeaSkeleton'
import { TideEventRow } from './components/TideEventRow'
import { useCurrentTable } from './components/useCurrentTable'

const DAY_COUNT = 7

export function SeaWeekScreen({ route }) {
  const { portId } = route.params
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatDate, timeZone } = useFormat()
  const today = useClock((now) => toCalendarDate(now, timeZone))
  const port = useSpots().data?.find(({ id }) => id === portId)
  const currentQuery = usePortCurrent(portId)
  const tidesQuery = usePortTides(portId)
  const refreshControl = useRefreshControl(currentQuery, tidesQuery)
  const currentEvents = useCurrentTable(currentQuery.data).events
  const tideEvents = useMemo(
    () => createTideEvents(tidesQuery.data?.items ?? []),
    [tidesQuery.data]
  )

  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addCalendarDays(today, index))
  const hasEvents = [...currentEvents, ...tideEvents].some(({ time }) =>
    dates.includes(toCalendarDate(time, timeZone))
  )
  // Either table is enough to fill the screen; without events, a missing one explains why.
  const queries = [currentQuery, tidesQuery]
  const mainQuery = queries.find(({ data }) => Boolean(data) === hasEvents) ?? tidesQuery

  const renderDay = (date) => (
    <Card key={date} title={capitalizeFirst(formatDate(date, 'EEEE d MMMM'))}>
      <EventColumns>
        <DayEvents
          title={t('sea.current.title')}
          date={date}
          events={currentEvents}
          EventRow={CurrentEventRow}
        />
        <DayEvents
          title={t('sea.tides.title')}
          date={date}
          events={tideEvents}
          EventRow={TideEventRow}
        />
      </EventColumns>
    </Card>
  )

  return (
    <Screen
      title={port?.name ?? t('tabs.Sea')}
      query={queries.find(({ error }) => error) ?? tidesQuery}
    >
      <GuidanceNotice />
      <ScrollView refreshControl={refreshControl} contentContainerStyle={tw`grow p-4`}>
        <QueryView query={mainQuery} skeleton={<SeaSkeleton />}>
          {() =>
            hasEvents ? (
              <View style={tw`gap-3`}>
                {queries.some(({ data, error }) => error && !data) && (
                  <Notice message={t('sea.week.partial')} />
                )}
                {dates.map(renderDay)}
              </View>
            ) : (
              <EmptyState
                icon="waves"
                title={t('sea.week.emptyTitle')}
                message={t('sea.week.emptyMessage')}
                action={{
                  label: t('common.retry'),
                  onPress: () => queries.forEach((query) => query.refetch())
                }}
              />
            )
          }
        </QueryView>
      </ScrollView>
    </Screen>
  )
}
