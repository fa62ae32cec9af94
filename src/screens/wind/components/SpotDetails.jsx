import { ScrollView } from 'react-native'

import { useSpotForecast, useSpotWind } from '../../../store'
import { useTheme } from '../../../styles'
import { getNewerReading } from '../../../tools/wind'
import { useRefreshControl } from '../../../ui'
import { ConditionReportList } from '../../conditions'
import { ForecastCard } from './ForecastCard'
import { HistoryCard } from './HistoryCard'
import { HomeSpotCard } from './HomeSpotCard'
import { LiveCard } from './LiveCard'
import { NoStationCard } from './NoStationCard'

export function SpotDetails({ spot, spotsQuery, forecastDate }) {
  const { tw } = useTheme()
  const windQuery = useSpotWind(spot.id)
  const forecastQuery = useSpotForecast(spot.id)
  const refreshControl = useRefreshControl(spotsQuery, windQuery, forecastQuery)
  const reading = getNewerReading(spot.latestReading, windQuery.data?.latest)

  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={tw`gap-3 px-4 py-3`}>
      {reading ? <LiveCard reading={reading} sourceSpot={spot.sourceSpot} /> : <NoStationCard />}
      <ForecastCard spot={spot} query={forecastQuery} initialDate={forecastDate} />
      {reading && <HistoryCard query={windQuery} />}
      <ConditionReportList spotId={spot.id} />
      <HomeSpotCard spotId={spot.id} />
    </ScrollView>
  )
}
