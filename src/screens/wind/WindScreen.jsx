import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useRegionForecast, useSpots } from '../../store'
import { HeaderButton, QueryView, Screen } from '../../ui'
import { ActiveWarningBanner } from '../sea'
import { MapPane } from './components/MapPane'
import { MapSkeleton } from './components/MapSkeleton'
import { NoSpotsState } from './components/NoSpotsState'

export function WindScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const spotsQuery = useSpots()
  const forecastQuery = useRegionForecast()

  return (
    <Screen
      title={t('tabs.Wind')}
      query={spotsQuery}
      actions={
        <HeaderButton
          icon="format-list-bulleted"
          label={t('wind.list.open')}
          onPress={() => navigation.navigate('Spots')}
        />
      }
    >
      <ActiveWarningBanner />
      <QueryView query={spotsQuery} skeleton={<MapSkeleton />}>
        {(spots) =>
          spots.length > 0 ? (
            <MapPane forecastQuery={forecastQuery} />
          ) : (
            <NoSpotsState onRefresh={spotsQuery.refetch} />
          )
        }
      </QueryView>
    </Screen>
  )
}
