import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectRegion, useRegionForecast, useSpots } from '../../store'
import { useTheme } from '../../styles'
import { ChipGroup, EmptyState, Screen, SegmentedControl } from '../../ui'
import { ForecastRanking } from './components/ForecastRanking'
import { LiveRanking } from './components/LiveRanking'
import { NoSpotsState } from './components/NoSpotsState'
import { useDaylightDays } from './components/useDaylightDays'
import { useWindText } from './components/useWindText'

const WIND_SPORTS = ['kitesurf', 'windsurf', 'wingfoil', 'sailing']

/** Ranks the spots of one sport by their live wind, or by a day's daylight forecast. */
export function SpotRankingScreen() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatDayTab } = useWindText()
  const [sport, setSport] = useState(null)
  const [date, setDate] = useState(null)
  const spotsQuery = useSpots()
  const { data: forecast } = useRegionForecast()
  const days = useDaylightDays(forecast, useSelector(selectRegion)?.bounds)

  const day = days.find((candidate) => candidate.date === date)
  const spots = spotsQuery.data?.filter((spot) => !sport || spot.sports.includes(sport)) ?? []
  const emptyState = sport ? (
    <EmptyState
      icon="map-marker-off-outline"
      title={t('wind.list.noSportTitle')}
      message={t('wind.list.noSportMessage')}
      action={{ label: t('wind.list.showAll'), onPress: () => setSport(null) }}
    />
  ) : (
    <NoSpotsState onRefresh={spotsQuery.refetch} />
  )
  const listProps = { query: spotsQuery, spots, empty: emptyState }

  return (
    <Screen title={t('wind.list.title')} query={spotsQuery}>
      {days.length > 0 && (
        <SegmentedControl
          options={[
            { value: null, label: t('wind.now') },
            ...days.map(({ date: value }) => ({ value, label: formatDayTab(value) }))
          ]}
          value={day?.date ?? null}
          onChange={setDate}
          style={tw`mx-4 mt-3`}
        />
      )}
      <ChipGroup
        label={t('wind.list.sportFilter')}
        options={[
          { value: null, label: t('common.all') },
          ...WIND_SPORTS.map((value) => ({ value, label: t(`sports.${value}`) }))
        ]}
        value={sport}
        onChange={setSport}
      />
      {day ? (
        <ForecastRanking forecast={forecast} day={day} {...listProps} />
      ) : (
        <LiveRanking {...listProps} />
      )}
    </Screen>
  )
}
