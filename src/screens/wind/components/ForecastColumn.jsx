import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { getDownwindDegrees } from '../../../tools/compass'
import { DirectionArrow, Text, useFormat } from '../../../ui'
import { CELL_TEXT_PROPS, COLUMN_WIDTH, ROW_HEIGHT, SPEED_ROW_HEIGHT } from './forecastTableLayout'
import { SpeedCell } from './SpeedCell'
import { useWindText } from './useWindText'

export function ForecastColumn({ point, optionalRows }) {
  const { t } = useTranslation()
  const { tw, colors } = useTheme()
  const { formatNumber, formatSpeedValue, formatTime } = useFormat()
  const { describeForecast } = useWindText()
  const cellStyle = [tw`items-center justify-center`, { height: ROW_HEIGHT }]
  const formatRowValue = (row) => formatNumber(point[row.field], row.decimalCount)
  const hasValue = (row) => point[row.field] != null

  const renderCell = (key, text, color = 'textMuted') => (
    <View key={key} style={cellStyle}>
      <Text variant="numberSmall" color={color} {...CELL_TEXT_PROPS}>
        {text}
      </Text>
    </View>
  )

  const descriptions = optionalRows
    .filter(hasValue)
    .map((row) => t(row.descriptionKey, { value: formatRowValue(row) }))
  return (
    <View
      accessible
      aria-label={[describeForecast(point), ...descriptions].join(', ')}
      style={{ width: COLUMN_WIDTH }}
    >
      {renderCell('hour', formatTime(point.time, 'HH'), point.isNight ? 'textMuted' : 'text')}
      <View style={cellStyle}>
        <DirectionArrow degrees={getDownwindDegrees(point.dirDeg)} color={colors.text} />
      </View>
      <SpeedCell speedKn={point.speedKn} style={[tw`mx-px`, { height: SPEED_ROW_HEIGHT }]} />
      {renderCell('gust', formatSpeedValue(point.gustKn, 0), 'text')}
      {optionalRows.map((row) =>
        renderCell(row.field, formatRowValue(row) + (hasValue(row) ? row.suffix : ''))
      )}
    </View>
  )
}
