import { useTranslation } from 'react-i18next'

import { useSpots } from '../../store'
import { HeaderButton, NotFoundState, QueryView, Screen, useShareLink } from '../../ui'
import { SpotActions } from './components/SpotActions'
import { SpotDetails } from './components/SpotDetails'
import { SpotSkeleton } from './components/SpotSkeleton'

export function SpotDetailScreen({ route }) {
  const { t } = useTranslation()
  const shareLink = useShareLink()
  const spotsQuery = useSpots()
  const spot = spotsQuery.data?.find(({ id }) => id === route.params.spotId)

  if (!spot) {
    return (
      <Screen query={spotsQuery}>
        <QueryView query={spotsQuery} skeleton={<SpotSkeleton />}>
          {() => <NotFoundState />}
        </QueryView>
      </Screen>
    )
  }

  const handleShare = () =>
    shareLink({ title: spot.name, path: `/share/spots/${encodeURIComponent(spot.id)}` })
  return (
    <Screen
      title={spot.name}
      query={spotsQuery}
      actions={
        <HeaderButton
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={handleShare}
        />
      }
      footer={<SpotActions spotId={spot.id} />}
    >
      <SpotDetails
        key={spot.id}
        spot={spot}
        spotsQuery={spotsQuery}
        forecastDate={route.params.date}
      />
    </Screen>
  )
}
