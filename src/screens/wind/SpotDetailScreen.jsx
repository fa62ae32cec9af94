import { useTranslation } from 'react-i18next'

import { useSpots } from '../../store'
import { ErrorState, HeaderButton, QueryView, Screen, useShareLink } from '../../ui'
import { SpotActions } from './components/SpotActions'
import { SpotDetails } from './components/SpotDetails'
import { SpotSkeleton } from './components/SpotSkeleton'

const NOT_FOUND_ERROR = { status: 404, data: { code: 'not_found' } }

export function SpotDetailScreen({ route }) {
  const { t } = useTranslation()
  const shareLink = useShareLink()
  const spotsQuery = useSpots()
  const spot = spotsQuery.data?.find(({ id }) => id === route.params.spotId)

  if (!spot) {
    return (
      <Screen query={spotsQuery}>
        <QueryView query={spotsQuery} skeleton={<SpotSkeleton />}>
          {() => <ErrorState error={NOT_FOUND_ERROR} />}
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
      <SpotDetails key={spot.id} spot={spot} spotsQuery={spotsQuery} />
    </Screen>
  )
}
