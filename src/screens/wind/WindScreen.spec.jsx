import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { fakeServices } from '../../../dev/fakes'
import {
  advanceTime,
  createErrorResponse,
  createPage,
  renderApp,
  setOnline
} from '../../../dev/testing'
import {
  createBeach,
  createCape,
  createReading,
  createRegionForecast,
  NOW
} from '../../../dev/testing/windFixtures'
import { WIND_BAND_COLORS } from '../../styles'
import { HOUR_MS, MINUTE_MS } from '../../tools/dates'

const POLL_INTERVAL_MS = 30_000

const fireLayout = (testID, layout) =>
  fireEvent(screen.getByTestId(testID), 'layout', { nativeEvent: { layout } })

async function renderMap({ spots = [createBeach(), createCape()], forecast, ...options } = {}) {
  const server = await renderApp({
    path: 'wind',
    routes: {
      'GET /spots': createPage(spots),
      'GET /forecast': forecast ?? createRegionForecast({ beach: 25.4 })
    },
    ...options
  })
  await screen.findByTestId('map-pane')
  fireLayout('map-pane', { width: 390, height: 680 })
  fireLayout('time-panel', { width: 390, height: 140 })
  return server
}

const renderBeachReading = (fields, options) =>
  renderMap({ spots: [createBeach({ latestReading: createReading(fields) })], ...options })

const getBeachMarker = () => screen.getByRole('button', { name: /^Kite Beach,/ })
const getBeachPill = () => screen.getByTestId('marker-pill-beach')
const getBeachArrow = () =>
  within(getBeachPill()).UNSAFE_getAllByProps({ testID: 'direction-arrow' })[0]

const moveSlider = (actionName) =>
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } })

async function pressLocate(result) {
  await renderMap({ services: { location: { getCurrentLocation: async () => result } } })
  await act(async () => fireEvent.press(screen.getByLabelText('Centre the map on me')))
}

beforeEach(() => jest.setSystemTime(NOW))

describe('markers', () => {
  it('describe the reading', async () => {
    await renderMap()

    expect(getBeachMarker()).toHaveAccessibleName('Kite Beach, 18 kn, from west, gusts 24 kn')
  })

  it('keep their colour in another unit', async () => {
    await renderBeachReading({ speedKn: 10 }, { preferences: { units: 'kmh' } })

    expect(getBeachPill()).toHaveTextContent('18.5')
    expect(getBeachPill()).toHaveStyle({ backgroundColor: WIND_BAND_COLORS.light.fill })
  })

  it('turn the arrow when a poll brings a new direction', async () => {
    const server = await renderBeachReading({ dirDeg: 0 })
    expect(getBeachArrow().props.transform).toBe('rotate(180 12 12)')
    const latestReading = createReading({ dirDeg: 90 })
    server.routes['GET /spots'] = createPage([createBeach({ latestReading })])

    await advanceTime(POLL_INTERVAL_MS)

    expect(getBeachArrow().props.transform).toBe('rotate(270 12 12)')
  })

  it('turn grey at minute 61 without a network', async () => {
    await renderBeachReading({ ageMinutes: 60 })
    await setOnline(false)
    expect(getBeachPill()).toHaveStyle({ backgroundColor: WIND_BAND_COLORS.moderate.fill })

    await advanceTime(MINUTE_MS + 10_000)

    expect(getBeachPill()).toHaveStyle({ backgroundColor: WIND_BAND_COLORS.outdated.fill })
    expect(within(getBeachMarker()).getByText('outdated')).toBeOnTheScreen()
  })

  it('show no speed for a spot without a station', async () => {
    await renderMap({ spots: [createBeach({ latestReading: null })] })

    expect(getBeachMarker()).toHaveTextContent('–Kite Beachno station')
  })

  it('open their spot', async () => {
    await renderMap()

    fireEvent.press(getBeachMarker())

    expect(await screen.findByRole('heading', { name: 'Kite Beach' })).toBeOnTheScreen()
  })

  it('re-render alone, without the map, when their reading changes', async () => {
    const maps = {
      ...fakeServices.maps,
      MapView: jest.fn(fakeServices.maps.MapView),
      MapMarker: jest.fn(fakeServices.maps.MapMarker)
    }
    const server = await renderMap({ services: { maps } })
    const latestReading = createReading({ ageMinutes: 0, speedKn: 22 })
    server.routes['GET /spots'] = createPage([createBeach({ latestReading }), createCape()])
    maps.MapView.mockClear()
    maps.MapMarker.mockClear()

    await advanceTime(POLL_INTERVAL_MS)

    expect(maps.MapView).not.toHaveBeenCalled()
    expect(maps.MapMarker.mock.calls.map(([props]) => props.label)).toEqual([
      'Kite Beach, 22 kn, from west, gusts 24 kn'
    ])
  })
})

describe('time slider', () => {
  it('shows the forecast and names it as one', async () => {
    await renderMap()

    moveSlider('increment')

    expect(screen.getByText('Forecast · Mon 13:00')).toBeOnTheScreen()
    expect(getBeachMarker()).toHaveAccessibleName(/forecast for Monday 13:00: 25 kn, from south/)
  })

  it('never shows a reading at a forecast time', async () => {
    await renderMap()

    moveSlider('increment')

    expect(screen.getByRole('button', { name: 'North Cape, no forecast' })).toBeOnTheScreen()
  })

  it("opens a spot's forecast on the chosen day", async () => {
    await renderMap()
    for (let hourCount = 0; hourCount < 12; hourCount += 1) moveSlider('increment')

    fireEvent.press(getBeachMarker())

    expect(await screen.findByRole('tab', { name: 'Tue 2' })).toBeSelected()
  })

  it('returns to the readings', async () => {
    await renderMap()
    moveSlider('increment')

    moveSlider('decrement')

    expect(getBeachPill()).toHaveTextContent('18')
  })

  it('keeps the chosen hour when the clock passes an hour', async () => {
    await renderMap()
    moveSlider('increment')
    moveSlider('increment')

    jest.setSystemTime(NOW + HOUR_MS)
    await advanceTime(10_000)

    expect(screen.getByText('Forecast · Mon 14:00')).toBeOnTheScreen()
  })

  it('labels a forecast older than 6 hours', async () => {
    await renderMap({ forecast: createRegionForecast({ beach: 20 }, { ageHours: 7 }) })

    moveSlider('increment')

    expect(screen.getByText('Outdated · 05:30')).toBeOnTheScreen()
  })

  it('is absent when the forecast fails, and the readings remain', async () => {
    await renderMap({ forecast: createErrorResponse(503, 'service_unavailable') })

    expect(screen.queryByRole('slider')).toBeNull()
    expect(getBeachPill()).toHaveTextContent('18')
  })
})

describe('location', () => {
  it('zooms the map to a position inside the region', async () => {
    await pressLocate({ status: 'found', coordinate: { latitude: 38.02, longitude: 15.63 } })

    expect(screen.getByLabelText('Show the whole coast')).toBeOnTheScreen()
  })

  it.each([
    [{ status: 'denied' }, /^Allow location access/],
    [{ status: 'unavailable' }, /^Couldn't find your position/],
    [{ status: 'found', coordinate: { latitude: 45, longitude: 9 } }, /^You're outside the area/]
  ])('explains the result %j', async (result, expectedMessage) => {
    await pressLocate(result)

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })
})

it('refits the coast once the map is ready, since Android opens it without the inset', async () => {
  await renderMap()
  const map = screen.UNSAFE_getByType(fakeServices.maps.MapView)
  const { initialRegion } = map.props
  const longitudeDelta = initialRegion.longitudeDelta * 0.8
  fireEvent(map, 'regionChange', { ...initialRegion, longitudeDelta })
  expect(screen.getByLabelText('Show the whole coast')).toBeOnTheScreen()

  fireEvent(map, 'ready')

  expect(screen.queryByLabelText('Show the whole coast')).toBeNull()
})

it('refits the coast when a banner shrinks the map', async () => {
  await renderMap()

  fireLayout('map-pane', { width: 390, height: 500 })

  expect(screen.queryByLabelText('Show the whole coast')).toBeNull()
})

it('keeps the zoom when a banner shrinks the map', async () => {
  await pressLocate({ status: 'found', coordinate: { latitude: 38.02, longitude: 15.63 } })

  fireLayout('map-pane', { width: 390, height: 500 })

  expect(screen.getByLabelText('Show the whole coast')).toBeOnTheScreen()
})

it('shows the legend in the chosen unit', async () => {
  await renderMap({ preferences: { units: 'kmh' } })

  expect(screen.getByText('< 22 km/h')).toBeOnTheScreen()
})

it('sends no request while in the background', async () => {
  AppState.addEventListener.mockClear()
  const server = await renderMap()
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener)
  await act(async () => listeners.forEach((listener) => listener('background')))
  server.requests.length = 0

  await advanceTime(4 * POLL_INTERVAL_MS)

  expect(server.requests).toEqual([])
})

it('has an empty state for a region without spots', async () => {
  await renderApp({ path: 'wind', routes: { 'GET /spots': createPage([]) } })

  expect(await screen.findByText('No spots yet')).toBeOnTheScreen()
})
