import { fireEvent, screen } from '@testing-library/react-native'

import {
  advanceTime,
  createErrorResponse,
  createPage,
  renderApp,
  setOnline
} from '../../../dev/testing'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../tools/dates'

// 14:20 in the region.
const NOW = Date.parse('2025-06-01T12:20:00Z')
const addTime = (durationMs) => new Date(NOW + durationMs).toISOString()

const createPort = (id, name, lat) => ({
  id,
  name,
  lat,
  lon: 15.6,
  kind: 'port',
  sports: [],
  sourceSpot: null,
  latestReading: null
})
const PORTS = [createPort('north', 'North Bay', 38.3), createPort('harbour', 'Old Harbour', 38.1)]

const createTable = (items) => ({ items, datum: 'LAT', updatedAt: addTime(-2 * HOUR_MS) })
const TIDES = createTable([
  { time: '2025-06-01T08:55:00Z', type: 'low', heightM: 0.03 },
  { time: '2025-06-01T15:07:00Z', type: 'high', heightM: 0.2 },
  { time: '2025-06-01T22:30:00Z', type: 'low', heightM: 0 },
  { time: '2025-06-07T10:00:00Z', type: 'high', heightM: 0.17 }
])
const CURRENT = createTable([
  { time: addTime(-3 * HOUR_MS), speedKn: 0, dirDeg: null },
  { time: addTime(0), speedKn: 2.4, dirDeg: 0 },
  { time: addTime(3 * HOUR_MS), speedKn: 0, dirDeg: null }
])
const createWeather = (values, issuedAt = addTime(-HOUR_MS)) => ({
  issuedAt,
  items: [
    {
      time: '2025-06-01T12:00:00Z',
      speedKn: 11,
      gustKn: null,
      dirDeg: 0,
      airTempC: 15.2,
      pressureHpa: 1015,
      waveHeightM: 0.6,
      ...values
    }
  ]
})
const WARNING = {
  id: 'gale',
  area: 'Whole strait',
  level: 'yellow',
  headline: 'Gale',
  headlineIt: 'Burrasca',
  text: 'Force 8 in the narrows.',
  textIt: null,
  validFrom: addTime(-HOUR_MS),
  validTo: '2025-06-01T12:30:00Z',
  portIds: []
}
const createWarnings = (items, updatedAt = addTime(-5 * MINUTE_MS)) => ({ items, updatedAt })

async function renderSea(routes, options) {
  jest.setSystemTime(NOW)
  const server = await renderApp({
    path: 'sea',
    routes: {
      'GET /spots': createPage(PORTS),
      'GET /warnings': createWarnings([]),
      'GET /ports/harbour/tides': TIDES,
      'GET /ports/harbour/current': CURRENT,
      'GET /ports/harbour/weather': createWeather(),
      'GET /ports/north/tides': createTable([{ ...TIDES.items[1], heightM: 0.44 }]),
      ...routes
    },
    ...options
  })
  await advanceTime(200)
  return server
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime(200)
}

describe('port picker', () => {
  it("starts at the port nearest to the region's centre", async () => {
    await renderSea()

    expect(screen.getByRole('radio', { name: 'Old Harbour' })).toBeChecked()
  })

  it('starts at the remembered port', async () => {
    await renderSea({}, { preferences: { portId: 'north' } })

    expect(screen.getByRole('radio', { name: 'North Bay' })).toBeChecked()
  })

  it('shows the tides of the chosen port', async () => {
    await renderSea()

    await pressControl('radio', 'North Bay')

    expect(screen.getByText('0.44 m')).toBeOnTheScreen()
  })
})

describe('tides', () => {
  it('lists an extreme after the regional midnight under tomorrow, with centimetres', async () => {
    await renderSea()

    expect(screen.getByLabelText('Low water at 00:30, 0.00 m')).toBeOnTheScreen()
    // Only tomorrow's current is missing.
    expect(screen.getAllByText('No times for this day')).toHaveLength(1)
  })

  it('marks the day on which the table ends', async () => {
    await renderSea({
      'GET /ports/harbour/tides': createTable(TIDES.items.slice(0, 2)),
      'GET /ports/harbour/current': createTable([])
    })

    expect(screen.getByText('The table ends here')).toBeOnTheScreen()
  })

  it('counts down to the next extreme', async () => {
    await renderSea()

    expect(screen.getByText('Rising · high in 2 h 47 min')).toBeOnTheScreen()
  })

  it('names the datum and the age of the table', async () => {
    await renderSea()

    expect(screen.getByText(/Heights above LAT\s+Table updated 2 hours ago/)).toBeOnTheScreen()
  })

  it('has its own empty state while the current is shown', async () => {
    await renderSea({ 'GET /ports/harbour/tides': createTable([]) })

    expect(screen.getByText('No tide table')).toBeOnTheScreen()
    expect(screen.getByText('Next slack 17:20')).toBeOnTheScreen()
  })

  it('lists the seventh day on the week screen', async () => {
    await renderSea()

    await pressControl('button', 'Next 7 days')

    expect(screen.getByLabelText('High water at 12:00, 0.17 m')).toBeOnTheScreen()
  })
})

describe('current and weather', () => {
  it("shows the current in the user's unit and names where it flows to", async () => {
    await renderSea({}, { preferences: { units: 'kmh' } })

    expect(screen.getByLabelText('Strongest at 14:20, 4.4 km/h to N')).toBeOnTheScreen()
  })

  it('describes the wind and the sea state', async () => {
    await renderSea()

    expect(screen.getByText('Wind N 11 kn')).toBeOnTheScreen()
    expect(screen.getByText(/Slight sea · 0.6\sm/)).toBeOnTheScreen()
  })

  it('labels a forecast older than 6 hours', async () => {
    await renderSea({ 'GET /ports/harbour/weather': createWeather({}, addTime(-7 * HOUR_MS)) })

    expect(screen.getByText('Outdated, 7 hours ago')).toBeOnTheScreen()
  })

  it('warns of steep seas when the forecast wind opposes the current', async () => {
    await renderSea({ 'GET /ports/harbour/weather': createWeather({ speedKn: 18, dirDeg: 20 }) })

    expect(screen.getByText(/^Wind against current.*18 kn from NNE/)).toBeOnTheScreen()
  })

  it('prefers a recent reading to the forecast for the steep-sea notice', async () => {
    const latestReading = { time: addTime(0), speedKn: 5, gustKn: null, dirDeg: 20 }
    await renderSea({
      'GET /spots': createPage([{ ...PORTS[1], latestReading }]),
      'GET /ports/harbour/weather': createWeather({ speedKn: 18, dirDeg: 20 })
    })

    expect(screen.getByText('Wind NNE 18 kn')).toBeOnTheScreen()
    expect(screen.queryByText(/^Wind against current/)).toBeNull()
  })
})

describe('warnings', () => {
  it('says "no warnings" together with the age of the data', async () => {
    await renderSea({ 'GET /warnings': createWarnings([{ ...WARNING, portIds: ['north'] }]) })

    expect(screen.getByText('No warnings for Old Harbour')).toBeOnTheScreen()
    expect(screen.getByText('Warnings updated 5 min ago')).toBeOnTheScreen()
  })

  it.each([
    ['old', createWarnings([], addTime(-2 * DAY_MS)), /out of date: last updated 30 May/],
    ['missing', createWarnings([], null), /No warning bulletin has been received/],
    ['unavailable', createErrorResponse(503, 'service_unavailable'), /couldn't be loaded/]
  ])('never says "no warnings" with %s data', async (_name, response, expectedMessage) => {
    await renderSea({ 'GET /warnings': response })

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(screen.queryByText(/^No warnings/)).toBeNull()
  })

  it('reveals the whole text on a press', async () => {
    await renderSea({ 'GET /warnings': createWarnings([WARNING]) })

    await pressControl('button', /Yellow warning · Gale/)

    expect(screen.getByText(WARNING.text).props.numberOfLines).toBeUndefined()
  })

  it('ends a warning by the clock while offline', async () => {
    await renderSea({ 'GET /warnings': createWarnings([WARNING]) })
    await setOnline(false)
    expect(screen.getByText('Until today 14:30')).toBeOnTheScreen()

    jest.setSystemTime(NOW + 11 * MINUTE_MS)
    await advanceTime(10_000)

    expect(screen.queryByText(/Yellow warning/)).toBeNull()
  })

  it('lists active warnings by severity, before upcoming ones', async () => {
    const upcoming = { ...WARNING, id: 'later', level: 'red', validFrom: addTime(5 * MINUTE_MS) }
    const orange = { ...WARNING, id: 'orange', level: 'orange' }
    await renderSea({ 'GET /warnings': createWarnings([upcoming, WARNING, orange]) })

    const titles = screen.getAllByText(/warning · Gale/).map((title) => title.props.children)

    expect(titles.map((title) => title.split(' ')[0])).toEqual(['Orange', 'Yellow', 'Red'])
  })

  it('uses Italian where the warning has it, and English elsewhere', async () => {
    await renderSea(
      { 'GET /warnings': createWarnings([WARNING]) },
      { preferences: { language: 'it' } }
    )

    expect(screen.getByText('Allerta gialla · Burrasca')).toBeOnTheScreen()
    expect(screen.getByText(WARNING.text)).toBeOnTheScreen()
  })
})

describe('warning banner on the Wind tab', () => {
  it('opens the Sea tab at a port that the warning covers', async () => {
    const warnings = createWarnings([{ ...WARNING, portIds: ['north'] }])
    await renderSea({ 'GET /warnings': warnings }, { path: 'wind' })

    await pressControl('button', /Yellow warning · Gale/)

    expect(screen.getByRole('radio', { name: 'North Bay' })).toBeChecked()
  })

  it('appears when an upcoming warning starts', async () => {
    const warnings = createWarnings([{ ...WARNING, validFrom: addTime(15_000) }])
    await renderSea({ 'GET /warnings': warnings }, { path: 'wind' })
    expect(screen.queryByText(/Yellow warning/)).toBeNull()

    await advanceTime(30_000)

    expect(screen.getByText(/Yellow warning/)).toBeOnTheScreen()
  })
})

describe('offline', () => {
  it('shows the tides of a port that was never opened', async () => {
    const server = await renderSea()
    await advanceTime(6000)
    await advanceTime(2 * MINUTE_MS)
    await setOnline(false)
    server.routes['GET /ports/north/tides'] = () => Promise.reject(new TypeError('Network error'))

    await pressControl('radio', 'North Bay')

    expect(screen.getByText('0.44 m')).toBeOnTheScreen()
  })
})
