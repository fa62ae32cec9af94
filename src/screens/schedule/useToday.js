import { toCalendarDate } from '../../tools/dates'
import { useClock, useFormat } from '../../ui'

/** Returns the region's calendar date, and re-renders at its midnight. */
export function useToday() {
  const { timeZone } = useFormat()
  return useClock((now) => toCalendarDate(now, timeZone))
}
