import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { eventsApi, OFFLINE_POLICY, selectCachedEvents, usePagedQuery } from '../../store'
import { ChipGroup, EmptyState, HeaderButton, Screen } from '../../ui'
import { EventList } from './components/EventList'
import { SPORTS } from './sports'
import { useSeason } from './useSeason'
import { useToday } from './useToday'

export function ScheduleScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const [sport, setSport] = useState(undefined)
  const seasonQuery = useSeason()
  const cachedEvents = useSelector(selectCachedEvents)
  const query = usePagedQuery(eventsApi.endpoints.listEventPages, sport ? { sport } : {}, {
    offline: OFFLINE_POLICY.public
  })

  // The cached schedule stands in for a filter that has not loaded, so filters work offline too.
  const cachedMatches = cachedEvents?.filter((event) => event.sport === sport)
  const events = query.data ?? (cachedMatches?.length ? cachedMatches : undefined)
  const upcomingEvents = events?.filter(({ endDate }) => endDate >= today)

  const sportOptions = [
    { value: undefined, label: t('common.all') },
    ...SPORTS.map((value) => ({ value, label: t(`sports.${value}`) }))
  ]
  const emptyAction = sport
    ? { label: t('schedule.showAll'), onPress: () => setSport(undefined) }
    : { label: t('schedule.checkAgain'), onPress: () => query.refetch() }
  return (
    <Screen
      title={t('tabs.Schedule')}
      query={query}
      actions={
        <HeaderButton
          icon="bookmark-multiple-outline"
          label={t('schedule.season.title')}
          onPress={() => navigation.navigate('MySeason')}
        />
      }
    >
      <ChipGroup
        label={t('schedule.sportFilter')}
        options={sportOptions}
        value={sport}
        onChange={setSport}
      />
      <EventList
        key={sport}
        query={query}
        events={upcomingEvents}
        savedEvents={seasonQuery.data?.items}
        empty={
          <EmptyState
            icon="calendar-blank-outline"
            title={t('schedule.emptyTitle')}
            message={t(sport ? 'schedule.emptySportMessage' : 'schedule.emptyMessage')}
            action={emptyAction}
          />
        }
      />
    </Screen>
  )
}
