import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { getDownwindDegrees } from '../../../tools/compass'
import { HOUR_MS, MINUTE_MS, toTimestamp } from '../../../tools/dates'
import { getStartOfHour } from '../../../tools/forecast'
import { DirectionArrow, Text, useFormat } from '../../../ui'
import { CELL_TEXT_PROPS, COLUMN_WIDTH } from './forecastTableLayout'

const MAX_SAMPLE_OFFSET_MS = 10 * MINUTE_MS

/** Each full hour, above an arrow for the wind that was measured around it. */
export function HistoryTimeAxis({ samples, startTime, endTime, getX }) {
  const { tw, colors } = useTheme()
  const { formatTime } = useFormat()
  const hours = Array.from(
    { length: (endTime - startTime) / HOUR_MS },
    (_, index) => getStartOfHour(endTime) - index * HOUR_MS
  )

  function renderHour(hour) {
    const sample = samples.find(
      ({ time }) => Math.abs(toTimestamp(time) - hour) <= MAX_SAMPLE_OFFSET_MS
    )
    return (
      <View
        key={hour}
        style={[
          tw`absolute items-center gap-0.5 pt-0.5`,
          { left: getX(hour) - COLUMN_WIDTH / 2, width: COLUMN_WIDTH }
        ]}
      >
        <Text variant="numberSmall" color="textMuted" {...CELL_TEXT_PROPS}>
          {formatTime(hour, 'HH')}
        </Text>
        {sample?.dirDeg != null && sample.speedKn > 0 && (
          <DirectionArrow degrees={getDownwindDegrees(sample.dirDeg)} color={colors.text} />
        )}
      </View>
    )
  }

  return <View style={tw`h-11`}>{hours.map(renderHour)}</View>
}
