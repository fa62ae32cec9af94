import { toCalendarDate } from '../../tools/dates'
import { useClock, useFormat } from '../../ui'

/** Returns today's calendar date in the region's time zone. */
export function useRegionDate() {
  const { timeZone } = useFormat()
  return useClock((now) => toCalendarDate(now, timeZone))
}
