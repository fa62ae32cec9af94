import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectForecastSeries, selectRegionForecast } from '../../../store'
import { useTheme } from '../../../styles'
import { toTimestamp } from '../../../tools/dates'
import { getStartOfHour, listSeriesPoints } from '../../../tools/forecast'
import { Card, EmptyState, QueryView, Skeleton, useClock } from '../../../ui'
import { ForecastTimeline } from './ForecastTimeline'
import { IssueTimeLabel } from './IssueTimeLabel'

/** The map's forecast for this spot. It lacks temperatures, but is there offline for every spot. */
function useMapForecast(spotId) {
  const startTime = useSelector((state) => selectRegionForecast(state)?.startTime)
  const series = useSelector((state) => selectForecastSeries(state, spotId))
  return useMemo(
    () => series && { issuedAt: series.issuedAt, items: listSeriesPoints(series, startTime) },
    [series, startTime]
  )
}

export function ForecastCard({ spot, query, initialDate }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const currentHour = useClock(getStartOfHour)
  const mapForecast = useMapForecast(spot.id)
  const forecast = query.data ?? mapForecast
  const points = useMemo(
    () => forecast?.items.filter((point) => toTimestamp(point.time) >= currentHour) ?? [],
    [forecast, currentHour]
  )

  const renderForecast = () =>
    points.length > 0 ? (
      <ForecastTimeline points={points} lat={spot.lat} lon={spot.lon} initialDate={initialDate} />
    ) : (
      <EmptyState
        isCompact
        icon="chart-timeline-variant"
        title={t('wind.forecast.emptyTitle')}
        message={t('wind.forecast.emptyMessage')}
      />
    )

  return (
    <Card
      title={t('wind.forecast.title')}
      accessory={points.length > 0 && <IssueTimeLabel issuedAt={forecast.issuedAt} />}
    >
      <QueryView
        isCompact
        query={{ ...query, data: forecast }}
        skeleton={<Skeleton style={tw`h-72`} />}
      >
        {renderForecast}
      </QueryView>
    </Card>
  )
}
