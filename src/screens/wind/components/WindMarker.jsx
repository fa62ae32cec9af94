import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { useServices } from '../../../services'
import { selectForecastSeries, selectLatestReading, selectRegionForecast } from '../../../store'
import { useTheme } from '../../../styles'
import { getSeriesPoint } from '../../../tools/forecast'
import { isReadingOutdated } from '../../../tools/wind'
import { Text, useClock, WindPill } from '../../../ui'
import { MARKER_HEIGHT, MARKER_PILL_HEIGHT } from './markerPlacements'
import { useWindText } from './useWindText'

const CAPTION_PROPS = { numberOfLines: 1, allowFontScaling: false }

function selectWind(state, spotId, forecastTime) {
  if (forecastTime === null) return selectLatestReading(state, spotId)
  const { startTime } = selectRegionForecast(state) ?? {}
  return getSeriesPoint(selectForecastSeries(state, spotId), startTime, forecastTime)
}

/** A site's latest reading, or its forecast for `forecastTime`. Its size never changes. */
export function WindMarker({ site, placement, forecastTime, onPress }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { MapMarker } = useServices().maps
  const { describeForecast, describeReading } = useWindText()
  const wind = useSelector((state) => selectWind(state, site.id, forecastTime), shallowEqual)
  const isForecast = forecastTime !== null
  const isOutdated = useClock(
    (now) => !isForecast && wind !== null && isReadingOutdated(wind.time, now)
  )

  const description = isForecast ? describeForecast(wind) : describeReading(wind, isOutdated)
  const status = (isOutdated && t('time.outdated')) || (!wind && description)
  return (
    <MapMarker
      coordinate={placement.coordinate}
      label={`${site.name}, ${description}`}
      zIndex={2}
      onPress={onPress}
    >
      <View
        style={[
          tw.style('items-center', placement.isNameAbove && 'flex-col-reverse'),
          { width: placement.width, height: MARKER_HEIGHT }
        ]}
      >
        <WindPill
          testID={`marker-pill-${site.id}`}
          speedKn={wind?.speedKn}
          dirDeg={wind?.dirDeg}
          isOutdated={isOutdated}
          isForecast={isForecast}
          maxFontSizeMultiplier={1}
          style={[
            tw`gap-0.5 border-[1.5px] border-surface px-1.5 py-0`,
            { height: MARKER_PILL_HEIGHT }
          ]}
        />
        <View style={tw`max-w-full items-center`}>
          <Text style={tw`font-numeric-bold text-[12px] leading-[14px]`} {...CAPTION_PROPS}>
            {site.name}
          </Text>
          {status && (
            <Text style={tw`font-numeric text-[11px] leading-[12px]`} {...CAPTION_PROPS}>
              {status}
            </Text>
          )}
        </View>
      </View>
    </MapMarker>
  )
}
