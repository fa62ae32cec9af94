import { memo, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { useTheme } from '../../../styles'
import { isDaylight } from '../../../tools/daylight'
import { groupPointsByDay } from '../../../tools/forecast'
import { createSpeedAxis } from '../../../tools/windChart'
import { SegmentedControl, useFormat } from '../../../ui'
import { CurveKey } from './CurveKey'
import { DaylightLabel } from './DaylightLabel'
import { ForecastDay } from './ForecastDay'
import { ForecastRowNames } from './ForecastRowNames'
import { CHART_HEIGHT, COLUMN_WIDTH, OPTIONAL_ROWS } from './forecastTableLayout'
import { useWindText } from './useWindText'

function buildTable(points, position, unit, timeZone) {
  const columns = points.map((point, index) => ({
    ...point,
    x: (index + 0.5) * COLUMN_WIDTH,
    isNight: !isDaylight(point.time, position)
  }))
  return {
    columns,
    days: groupPointsByDay(columns, timeZone),
    axis: createSpeedAxis(points, unit, CHART_HEIGHT),
    optionalRows: OPTIONAL_ROWS.filter(({ field }) => points.some((point) => point[field] != null))
  }
}

/** A last day that ends before its sunrise stays in the table, but gets no tab. */
function listTabDays(days) {
  const endsAtNight = days.length > 1 && days.at(-1).points.every((point) => point.isNight)
  return endsAtNight ? days.slice(0, -1) : days
}

/** A later day opens an hour before its sunrise. */
function getOpeningColumnIndex(day) {
  if (day.startIndex === 0) return 0
  return day.startIndex + Math.max(0, day.points.findIndex((point) => !point.isNight) - 1)
}

/** The hourly chart and table in one horizontal scroll, with tabs that follow it and jump in it. */
export const ForecastTimeline = memo(function ForecastTimeline({ points, lat, lon, initialDate }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { unit, timeZone } = useFormat()
  const { formatDayTab } = useWindText()
  const isMotionReduced = useReducedMotion()
  const scrollRef = useRef(null)
  const [selectedDate, setSelectedDate] = useState(initialDate)
  const hasOpenedRef = useRef(false)
  const table = useMemo(
    () => buildTable(points, { lat, lon }, unit, timeZone),
    [points, lat, lon, unit, timeZone]
  )
  const days = listTabDays(table.days)
  const selectedDay = days.find((day) => day.date === selectedDate) ?? days[0]

  function scrollToDay(day, animated) {
    scrollRef.current.scrollTo({ x: getOpeningColumnIndex(day) * COLUMN_WIDTH, animated })
  }

  function handleContentSizeChange() {
    if (!hasOpenedRef.current) scrollToDay(selectedDay, false)
    hasOpenedRef.current = true
  }

  function handleDayChange(date) {
    const selection = days.find((day) => day.date === date)
    setSelectedDate(date)
    scrollToDay(selection, !isMotionReduced)
  }

  // Scroll progress selects the day, so a short first or last day is reachable too.
  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const progress = contentOffset.x / (contentSize.width - layoutMeasurement.width)
    const columnIndex = Math.round(progress * (points.length - 1))
    setSelectedDate(days.findLast((day) => day.startIndex <= columnIndex)?.date)
  }

  return (
    <View style={tw`gap-2`}>
      <SegmentedControl
        options={days.map(({ date }) => ({ value: date, label: formatDayTab(date) }))}
        value={selectedDay.date}
        onChange={handleDayChange}
      />
      <View style={tw`-mx-4 flex-row`}>
        <ForecastRowNames axis={table.axis} optionalRows={table.optionalRows} />
        <ScrollView
          ref={scrollRef}
          testID="forecast-scroll"
          horizontal
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onContentSizeChange={handleContentSizeChange}
          onScroll={handleScroll}
        >
          {table.days.map((day) => (
            <ForecastDay key={day.date} day={day} table={table} />
          ))}
        </ScrollView>
      </View>
      <View style={tw`flex-row flex-wrap items-center gap-x-3`}>
        <CurveKey label={t('wind.forecast.mean')} />
        <CurveKey isGust label={t('wind.forecast.gusts')} />
        <DaylightLabel date={selectedDay.date} lat={lat} lon={lon} />
      </View>
    </View>
  )
})
