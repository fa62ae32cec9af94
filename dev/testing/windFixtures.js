import { HOUR_MS, MINUTE_MS } from '../../src/tools/dates'

/** Monday, 12:30 in the test region. */
export const NOW = Date.parse('2026-06-01T10:30:00Z')
const CURRENT_HOUR = NOW - 30 * MINUTE_MS
const FORECAST_HOUR_COUNT = 73

const toIsoTime = (timestamp) => new Date(timestamp).toISOString()

export function createReading({ ageMinutes = 4, ...fields } = {}) {
  const time = toIsoTime(NOW - ageMinutes * MINUTE_MS)
  return { time, speedKn: 18, gustKn: 24, dirDeg: 270, ...fields }
}

const createSpot = (defaults) => (fields) => ({
  kind: 'spot',
  sourceSpot: null,
  latestReading: createReading(),
  ...defaults,
  ...fields
})

export const createBeach = createSpot({
  id: 'beach',
  name: 'Kite Beach',
  lat: 38.02,
  lon: 15.63,
  sports: ['kitesurf']
})

export const createCape = createSpot({
  id: 'cape',
  name: 'North Cape',
  lat: 38.26,
  lon: 15.65,
  sports: ['windsurf']
})

/** `speedBySpotId` gives each spot a constant forecast speed. */
export function createRegionForecast(speedBySpotId, { ageHours = 2 } = {}) {
  const repeatValue = (value) => Array(FORECAST_HOUR_COUNT).fill(value)
  return {
    startTime: toIsoTime(CURRENT_HOUR),
    items: Object.entries(speedBySpotId).map(([spotId, speedKn]) => ({
      spotId,
      issuedAt: toIsoTime(NOW - ageHours * HOUR_MS),
      speedKn: repeatValue(speedKn),
      gustKn: repeatValue(speedKn + 5),
      dirDeg: repeatValue(180)
    }))
  }
}

export function createSpotForecast({ ageHours = 2, hourCount = 3, ...fields } = {}) {
  return {
    issuedAt: toIsoTime(NOW - ageHours * HOUR_MS),
    items: Array.from({ length: hourCount }, (_, index) => ({
      time: toIsoTime(CURRENT_HOUR + index * HOUR_MS),
      speedKn: 15,
      gustKn: 21,
      dirDeg: 0,
      airTempC: 22,
      waveHeightM: null,
      ...fields
    }))
  }
}
