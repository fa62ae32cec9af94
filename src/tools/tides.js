import { findSegmentIndex, getSegmentFraction } from './curves'
import { HOUR_MS, toTimestamp } from './dates'

// Longer than half of a diurnal tide. A longer interval is a gap in the table.
const MAX_EXTREME_INTERVAL_MS = 18 * HOUR_MS

/** Converts the API's TideEvents to `{ time, type, heightM }` with numeric times. */
export const createTideEvents = (items) =>
  items.map((item) => ({ ...item, time: toTimestamp(item.time) }))

/** Follows half a cosine between two extremes. Returns null where the table has none. */
export function getTideHeight(events, time) {
  const index = findSegmentIndex(events, time, MAX_EXTREME_INTERVAL_MS)
  if (index < 0) return null
  const [start, end] = [events[index], events[index + 1]]
  const progress = (1 - Math.cos(Math.PI * getSegmentFraction(start, end, time))) / 2
  return start.heightM + (end.heightM - start.heightM) * progress
}

export function findNextTideEvent(events, now) {
  return events.find(({ time }) => time > now && time - now <= MAX_EXTREME_INTERVAL_MS)
}
