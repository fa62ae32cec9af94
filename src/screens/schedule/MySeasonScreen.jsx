import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsMember } from '../../store'
import { EmptyState, Screen, SignedOutState } from '../../ui'
import { EventList } from './components/EventList'
import { ExportSeasonButton } from './components/ExportSeasonButton'
import { useSeason } from './useSeason'

export function MySeasonScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isMember = useSelector(selectIsMember)
  const query = useSeason()
  const events = query.data?.items

  const emptyState = (
    <EmptyState
      icon="calendar-star"
      title={t('schedule.season.emptyTitle')}
      message={t('schedule.season.emptyMessage')}
      action={{
        label: t('schedule.season.browse'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Schedule' })
      }}
    />
  )
  return (
    <Screen
      title={t('schedule.season.title')}
      query={query}
      footer={events?.length > 0 && <ExportSeasonButton />}
    >
      {isMember ? (
        <EventList query={query} events={events} savedEvents={events} empty={emptyState} />
      ) : (
        <SignedOutState
          icon="calendar-star"
          title={t('schedule.season.signedOutTitle')}
          message={t('schedule.season.signedOutMessage')}
        />
      )}
    </Screen>
  )
}
