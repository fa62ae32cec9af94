import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { api, OFFLINE_POLICY, selectCachedEvents, useCachedQuery } from '../../store'
import { useTheme } from '../../styles'
import { Button, HeaderButton, QueryView, Screen, Skeleton, useShareLink } from '../../ui'
import { EventDetails } from './components/EventDetails'
import { useSeason, useSetEventSaved } from './useSeason'

export function EventScreen({ route }) {
  const { eventId } = route.params
  const { t } = useTranslation()
  const { tw } = useTheme()
  const shareLink = useShareLink()
  const setEventSaved = useSetEventSaved()
  const query = useCachedQuery(
    api.endpoints.getEvent,
    { eventId },
    { offline: OFFLINE_POLICY.public }
  )
  const savedEvent = useSeason().data?.items.find(({ id }) => id === eventId)
  const cachedEvent = useSelector(selectCachedEvents)?.find(({ id }) => id === eventId)

  // Lists carry whole events, so a listed event opens at once, and offline.
  const isDeleted = query.error?.status === 404
  const event = isDeleted ? undefined : (query.data ?? savedEvent ?? cachedEvent)

  const skeleton = (
    <View style={tw`gap-4 p-4`}>
      <Skeleton style={tw`h-36 rounded-card`} />
      <Skeleton style={tw`h-8 w-3/4`} />
      <Skeleton style={tw`h-48 rounded-card`} />
    </View>
  )
  return (
    <Screen
      title={t('schedule.event.title')}
      query={query}
      actions={
        event && (
          <HeaderButton
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => shareLink({ title: event.title, path: `/share/events/${event.id}` })}
          />
        )
      }
      footer={
        event && (
          <Button
            variant={savedEvent ? 'tonal' : 'filled'}
            icon={savedEvent ? 'bookmark-check' : 'bookmark-plus-outline'}
            label={t(savedEvent ? 'schedule.event.remove' : 'schedule.event.add')}
            onPress={() => setEventSaved(event, !savedEvent)}
          />
        )
      }
    >
      <QueryView query={{ ...query, data: event }} skeleton={skeleton}>
        {() => <EventDetails event={event} />}
      </QueryView>
    </Screen>
  )
}
