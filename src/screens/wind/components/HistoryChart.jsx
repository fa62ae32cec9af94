import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg from 'react-native-svg'

import { useTheme } from '../../../styles'
import { MINUTE_MS, toTimestamp } from '../../../tools/dates'
import { createSpeedAxis } from '../../../tools/windChart'
import { useFormat } from '../../../ui'
import { CurveKey } from './CurveKey'
import { HistoryTimeAxis } from './HistoryTimeAxis'
import { SpeedAxis } from './SpeedAxis'
import { WindCurves } from './WindCurves'

const CHART_HEIGHT = 96
// A longer silence is drawn as a gap.
const MAX_SAMPLE_INTERVAL_MS = 30 * MINUTE_MS

export function HistoryChart({ samples, startTime, endTime }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatSpeed, formatSpeedValue, unit } = useFormat()
  const [width, setWidth] = useState(0)
  const axis = createSpeedAxis(samples, unit, CHART_HEIGHT)
  const getX = (time) => (width * (toTimestamp(time) - startTime)) / (endTime - startTime)

  const speeds = samples.map((sample) => sample.speedKn)
  const gusts = samples.map((sample) => sample.gustKn).filter((gustKn) => gustKn !== null)
  const meanLabel = t('wind.history.mean', {
    min: formatSpeedValue(Math.min(...speeds), 0),
    max: formatSpeed(Math.max(...speeds), 0)
  })

  return (
    <View accessible style={tw`gap-2`}>
      <View style={tw`-ml-4 flex-row`}>
        <View style={tw`w-13`}>
          <SpeedAxis axis={axis} />
        </View>
        <View
          aria-hidden
          testID="history-chart"
          style={tw`flex-1`}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg width="100%" height={CHART_HEIGHT}>
            {width > 0 && (
              <WindCurves
                points={samples.map((sample) => ({ ...sample, x: getX(sample.time) }))}
                axis={axis}
                width={width}
                maxStep={getX(startTime + MAX_SAMPLE_INTERVAL_MS)}
              />
            )}
          </Svg>
          <HistoryTimeAxis samples={samples} startTime={startTime} endTime={endTime} getX={getX} />
        </View>
      </View>
      <View style={tw`flex-row flex-wrap gap-x-3`}>
        <CurveKey label={meanLabel} />
        {gusts.length > 0 && (
          <CurveKey
            isGust
            label={t('wind.history.gusts', { speed: formatSpeed(Math.max(...gusts), 0) })}
          />
        )}
      </View>
    </View>
  )
}
