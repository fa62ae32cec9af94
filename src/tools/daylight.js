import { getPosition, getTimes } from 'suncalc'

/** True while the sun is above the horizon at `position` (`{ lat, lon }`). */
export function isDaylight(instant, { lat, lon }) {
  return getPosition(new Date(instant), lat, lon).altitude > 0
}

/** Returns `{ sunrise, sunset }` of the day around `instant`; both are null on a polar day. */
export function getSunTimes(instant, { lat, lon }) {
  const { sunrise, sunset } = getTimes(new Date(instant), lat, lon)
  return { sunrise, sunset }
}
