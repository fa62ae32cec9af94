import { useMemo } from 'react'

import { isDaylight } from '../../../tools/daylight'
import { getStartOfHour, groupPointsByDay, listForecastHours } from '../../../tools/forecast'
import { useClock, useFormat } from '../../../ui'

const MAX_DAY_COUNT = 3

/** Returns the next days that have forecast hours of daylight, as `{ date, hours }`. */
export function useDaylightDays(regionForecast, bounds) {
  const { timeZone } = useFormat()
  const currentHour = useClock(getStartOfHour)

  return useMemo(() => {
    if (!bounds) return []
    const center = { lat: (bounds.south + bounds.north) / 2, lon: (bounds.west + bounds.east) / 2 }
    const daylightPoints = listForecastHours(regionForecast, currentHour)
      .filter((time) => isDaylight(time, center))
      .map((time) => ({ time }))
    return groupPointsByDay(daylightPoints, timeZone)
      .slice(0, MAX_DAY_COUNT)
      .map(({ date, points }) => ({ date, hours: points.map((point) => point.time) }))
  }, [regionForecast, bounds, currentHour, timeZone])
}
