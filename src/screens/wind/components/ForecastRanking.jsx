import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { findPeakPoint, getOldestIssueTime, getSeriesPoint } from '../../../tools/forecast'
import { QueryList, Text, useFormat, WindPill } from '../../../ui'
import { IssueTimeLabel } from './IssueTimeLabel'
import { SpeedCell } from './SpeedCell'
import { SpotRow } from './SpotRow'
import { useWindText } from './useWindText'

function rankSpots(spots, forecast, hours) {
  const rows = spots.map((spot) => {
    const series = forecast.items.find(({ spotId }) => spotId === spot.id)
    const points = hours.map((time) => getSeriesPoint(series, forecast.startTime, time))
    return { id: spot.id, spot, points, peak: findPeakPoint(points.filter(Boolean)) }
  })
  const getRank = (row) => row.peak?.speedKn ?? -1
  return rows.sort((first, second) => getRank(second) - getRank(first))
}

/** Compares the spots hour by hour over the daylight of `day`, the windiest first. */
export function ForecastRanking({ spots, forecast, day, ...listProps }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatTime, unitLabel } = useFormat()
  const { describeForecast, summarizePeak } = useWindText()

  const renderRow = ({ item: { spot, points, peak } }) => (
    <SpotRow
      spot={spot}
      date={day.date}
      summary={summarizePeak(peak)}
      description={describeForecast(peak)}
      pill={<WindPill isForecast speedKn={peak?.speedKn} dirDeg={peak?.dirDeg} />}
    >
      <View style={tw`flex-row gap-0.5`}>
        {points.map((point, index) => (
          <SpeedCell key={day.hours[index]} speedKn={point?.speedKn} style={tw`flex-1`} />
        ))}
      </View>
    </SpotRow>
  )

  return (
    <>
      {spots.length > 0 && (
        <View style={tw`gap-1 border-b border-divider px-4 pb-1`}>
          <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
            <Text variant="smallStrong" color="accent">
              {t('wind.list.daylightForecast', { unit: unitLabel })}
            </Text>
            <IssueTimeLabel issuedAt={getOldestIssueTime(forecast)} />
          </View>
          <View aria-hidden style={tw`flex-row gap-0.5`}>
            {day.hours.map((time) => (
              <Text
                key={time}
                variant="numberSmall"
                color="textMuted"
                allowFontScaling={false}
                style={tw`flex-1 text-center`}
              >
                {formatTime(time, 'HH')}
              </Text>
            ))}
          </View>
        </View>
      )}
      <QueryList
        items={rankSpots(spots, forecast, day.hours)}
        renderItem={renderRow}
        {...listProps}
      />
    </>
  )
}
