import { useMemo, useState } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg'

import { FONTS, useTheme } from '../../../styles'
import { sampleCurve } from '../../../tools/curves'
import {
  addCalendarDays,
  getStartOfDay,
  HOUR_MS,
  MINUTE_MS,
  toCalendarDate,
  toWallClock
} from '../../../tools/dates'
import { useFormat } from '../../../ui'

const PLOT_HEIGHT = 124
const PLOT_PADDING = 12
const SIGNED_PLOT_PADDING = 20
const AXIS_HEIGHT = 20
const LABEL_SIZE = 12
const MARKER_RADIUS = 6
const SAMPLE_STEP_MS = 10 * MINUTE_MS
const TICK_INTERVAL_HOURS = 6

/** Follows the wall clock, so a day of 23 or 25 hours keeps its labels in the right positions. */
function listTickTimes(startTime, endTime, timeZone) {
  const hourCount = (endTime - startTime) / HOUR_MS
  return Array.from({ length: hourCount }, (_, index) => startTime + index * HOUR_MS).filter(
    (time) => toWallClock(time, timeZone).getHours() % TICK_INTERVAL_HOURS === 0
  )
}

function getValueRange(runs, isSigned) {
  const values = runs.flat().map(({ value }) => value)
  const [min, max] = [Math.min(...values), Math.max(...values)]
  const extent = Math.max(-min, max)
  return isSigned ? [-extent, extent] : [min, max]
}

/**
 * Today's curve of `getValue(time)`, scaled to fill the chart, with a marker at `now`.
 * `signLabels` name the two sides of a zero line, from which a signed curve is filled.
 */
export function DayChart({ getValue, now, label, signLabels }) {
  const { colors } = useTheme()
  const { formatTime, timeZone } = useFormat()
  const [width, setWidth] = useState(0)

  const today = toCalendarDate(now, timeZone)
  const startTime = getStartOfDay(today, timeZone)
  const endTime = getStartOfDay(addCalendarDays(today, 1), timeZone)
  const runs = useMemo(
    () => sampleCurve(getValue, startTime, endTime, SAMPLE_STEP_MS),
    [getValue, startTime, endTime]
  )
  if (runs.length === 0) return null

  const isSigned = Boolean(signLabels)
  const padding = isSigned ? SIGNED_PLOT_PADDING : PLOT_PADDING
  const [min, max] = getValueRange(runs, isSigned)
  const getX = (time) => ((time - startTime) / (endTime - startTime)) * width
  const getY = (value) =>
    padding + (max > min ? (max - value) / (max - min) : 0.5) * (PLOT_HEIGHT - 2 * padding)
  const baselineY = isSigned ? getY(0) : PLOT_HEIGHT
  const nowValue = getValue(now)
  const nowX = getX(now)
  // The labels stay on the side that the marker is not on.
  const signLabelPosition =
    nowX < width / 2 ? { x: width, textAnchor: 'end' } : { x: 4, textAnchor: 'start' }
  const labelStyle = { fontFamily: FONTS.numeric, fontSize: LABEL_SIZE, fill: colors.textMuted }

  function renderRun(run) {
    const vertices = run.map(({ time, value }) => `${getX(time)} ${getY(value)}`)
    const line = `M${vertices.join('L')}`
    const area = `${line}V${baselineY}H${getX(run[0].time)}Z`
    return (
      <G key={run[0].time}>
        <Path d={area} fill={colors.primary} fillOpacity={0.16} />
        <Path d={line} fill="none" stroke={colors.primary} strokeWidth={2.5} />
      </G>
    )
  }

  function renderTick(time) {
    const x = getX(time)
    return (
      <G key={time}>
        <Line x1={x} x2={x} y1={0} y2={PLOT_HEIGHT} stroke={colors.divider} />
        <SvgText
          x={x}
          y={PLOT_HEIGHT + AXIS_HEIGHT - 3}
          textAnchor={time === startTime ? 'start' : 'middle'}
          {...labelStyle}
        >
          {formatTime(time)}
        </SvgText>
      </G>
    )
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={PLOT_HEIGHT + AXIS_HEIGHT}>
        {listTickTimes(startTime, endTime, timeZone).map(renderTick)}
        {isSigned && (
          <G>
            <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.textMuted} />
            <SvgText {...signLabelPosition} y={LABEL_SIZE} {...labelStyle}>
              {signLabels[0]}
            </SvgText>
            <SvgText {...signLabelPosition} y={PLOT_HEIGHT - 3} {...labelStyle}>
              {signLabels[1]}
            </SvgText>
          </G>
        )}
        {runs.map(renderRun)}
        <Line
          x1={nowX}
          x2={nowX}
          y1={0}
          y2={PLOT_HEIGHT}
          stroke={colors.accent}
          strokeDasharray="3 3"
        />
        {nowValue !== null && (
          <Circle
            cx={Math.min(Math.max(nowX, MARKER_RADIUS), width - MARKER_RADIUS)}
            cy={getY(nowValue)}
            r={MARKER_RADIUS}
            fill={colors.accent}
            stroke={colors.surface}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  )
}
