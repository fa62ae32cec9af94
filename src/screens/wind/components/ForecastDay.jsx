import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Line, Path } from 'react-native-svg'

import { useTheme } from '../../../styles'
import { ForecastColumn } from './ForecastColumn'
import { COLUMN_WIDTH } from './forecastTableLayout'
import { WindCurves } from './WindCurves'

function buildNightPath(columns, height) {
  return columns
    .filter((column) => column.isNight)
    .map(({ x }) => `M${x - COLUMN_WIDTH / 2} 0h${COLUMN_WIDTH}v${height}h${-COLUMN_WIDTH}Z`)
    .join('')
}

/** Repeats the first and last values at the table's edges, so the curves fill their columns. */
function extendToEdges(columns, tableWidth) {
  return [{ ...columns[0], x: 0 }, ...columns, { ...columns.at(-1), x: tableWidth }]
}

/** One day's slice of `table`. A single SVG of all days would exceed Android's texture size. */
export const ForecastDay = memo(function ForecastDay({ day, table }) {
  const { tw, colors, isDark } = useTheme()
  const { axis, columns, optionalRows } = table
  const left = day.startIndex * COLUMN_WIDTH
  const width = day.points.length * COLUMN_WIDTH
  const tableWidth = columns.length * COLUMN_WIDTH

  return (
    <View>
      <Svg
        aria-hidden
        width={width}
        height={axis.height}
        viewBox={`${left} 0 ${width} ${axis.height}`}
      >
        <Path
          testID="night-shading"
          d={buildNightPath(day.points, axis.height)}
          fill={isDark ? colors.background : colors.text}
          fillOpacity={isDark ? 1 : 0.07}
        />
        <WindCurves
          points={extendToEdges(columns, tableWidth)}
          axis={axis}
          width={tableWidth}
          maxStep={COLUMN_WIDTH}
        />
        {left > 0 && <Line x1={left} x2={left} y2={axis.height} stroke={colors.textMuted} />}
      </Svg>
      <View style={tw`flex-row`}>
        {day.points.map((point) => (
          <ForecastColumn key={point.time} point={point} optionalRows={optionalRows} />
        ))}
      </View>
    </View>
  )
})
