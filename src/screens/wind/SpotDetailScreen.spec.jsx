import { fireEvent, screen } from '@testing-library/react-native'

import {
  advanceTime,
  createErrorResponse,
  createPage,
  renderApp,
  setOnline,
  TEST_MEMBER
} from '../../../dev/testing'
import {
  createBeach,
  createReading,
  createRegionForecast,
  createSpotForecast,
  NOW
} from '../../../dev/testing/windFixtures'
import { THEMES, WIND_BAND_COLORS } from '../../styles'

async function renderSpot({ spot = createBeach(), forecast, history = [], ...options } = {}) {
  const server = await renderApp({
    path: 'spots/beach',
    routes: {
      'GET /spots': createPage([spot]),
      'GET /spots/beach/wind': { latest: spot.latestReading, history },
      'GET /spots/beach/forecast': forecast ?? createSpotForecast(),
      'GET /spots/beach/reports': createPage([]),
      'GET /me/alerts': createPage([])
    },
    ...options
  })
  await screen.findByRole('heading', { name: 'Kite Beach' })
  await advanceTime(100)
  return server
}

async function renderLiveCard(readingFields) {
  await renderSpot({ spot: createBeach({ latestReading: createReading(readingFields) }) })
  return screen.getByTestId('live-card')
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }))

beforeEach(() => jest.setSystemTime(NOW))

describe('live card', () => {
  it.each([
    ['the time in the region', {}, /^Live · 12:26, 4 min ago/],
    ['speed, gust and origin', {}, /18 knGusts 24 knfrom W 270°/],
    ['0° as north', { dirDeg: 0 }, /from N 0°/],
    ['0 kn as calm', { speedKn: 0 }, /CalmGusts/],
    ['a missing gust as a dash', { gustKn: null }, /Gusts –/],
    ['an old reading as outdated', { ageMinutes: 120 }, /outdated10:30, 2 hours ago/]
  ])('shows %s', async (_behaviour, readingFields, expectedText) => {
    expect(await renderLiveCard(readingFields)).toHaveTextContent(expectedText)
  })

  it('names a nearby station', async () => {
    await renderSpot({ spot: createBeach({ sourceSpot: { id: 'pier', name: 'Old Pier' } }) })

    expect(screen.getByText('Measured at the Old Pier station, nearby.')).toBeOnTheScreen()
  })

  it('gives way to the forecast without a station', async () => {
    await renderSpot({ spot: createBeach({ latestReading: null }) })

    expect(screen.getByText('No live wind here')).toBeOnTheScreen()
    expect(screen.getByTestId('forecast-scroll')).toBeOnTheScreen()
  })
})

describe('forecast', () => {
  it('describes each hour to screen readers', async () => {
    await renderSpot()

    expect(
      screen.getByLabelText(
        'forecast for Monday 13:00: 15 kn, from north, gusts 21 kn, air 22 degrees'
      )
    ).toBeOnTheScreen()
  })

  it('colours a cell by the rounded knots', async () => {
    await renderSpot({ forecast: createSpotForecast({ hourCount: 1, speedKn: 11.6 }) })

    const cell = screen.getByTestId('speed-cell')
    expect(cell).toHaveTextContent('12')
    expect(cell).toHaveStyle({ backgroundColor: WIND_BAND_COLORS.moderate.fill })
  })

  it('shades the hours after sunset', async () => {
    await renderSpot({ forecast: createSpotForecast({ hourCount: 12 }) })

    // One rectangle for each of 21:00, 22:00 and 23:00.
    const shading = screen.getByTestId('night-shading', { includeHiddenElements: true })
    expect(shading.props.d.match(/M/g)).toHaveLength(3)
  })

  it('selects the day that is scrolled to', async () => {
    await renderSpot({ forecast: createSpotForecast({ hourCount: 24 }) })

    fireEvent.scroll(screen.getByTestId('forecast-scroll'), {
      nativeEvent: {
        contentOffset: { x: 420 },
        contentSize: { width: 720 },
        layoutMeasurement: { width: 300 }
      }
    })

    expect(screen.getByRole('tab', { name: 'Tue 2' })).toBeSelected()
  })

  it.each([
    [2, 'Updated 10:30'],
    [26, 'Outdated · yesterday 10:30']
  ])('labels a run issued %d hours ago', async (ageHours, expectedLabel) => {
    await renderSpot({ forecast: createSpotForecast({ ageHours }) })

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen()
  })

  it('shades the night darker than the day in dark mode', async () => {
    await renderSpot({ preferences: { appearance: 'dark' } })

    const [shading] = screen.UNSAFE_getAllByProps({ testID: 'night-shading' })
    expect(shading.props.fill).toBe(THEMES.dark.colors.background)
  })

  it('has an empty state', async () => {
    await renderSpot({ forecast: { issuedAt: null, items: [] } })

    expect(screen.getByText('No forecast right now')).toBeOnTheScreen()
  })

  it("falls back on the map's forecast when its own request fails", async () => {
    await renderApp({
      path: 'spots',
      routes: {
        'GET /spots': createPage([createBeach()]),
        'GET /forecast': createRegionForecast({ beach: 27 }),
        'GET /spots/beach/forecast': createErrorResponse(503, 'service_unavailable')
      }
    })

    fireEvent.press(await screen.findByText('Kite Beach'))
    await advanceTime(100)

    expect(screen.getByLabelText(/^forecast for Monday 13:00: 27 kn/)).toBeOnTheScreen()
  })
})

it('summarises the last 6 hours', async () => {
  const history = [
    createReading({ ageMinutes: 400, speedKn: 40, gustKn: 50 }),
    createReading({ ageMinutes: 60, speedKn: 9, gustKn: null }),
    createReading({ ageMinutes: 4, speedKn: 18, gustKn: 24 })
  ]
  await renderSpot({ history })

  expect(screen.getByText('Mean 9–18 kn')).toBeOnTheScreen()
  expect(screen.getByText('Gusts up to 24 kn')).toBeOnTheScreen()
})

it('sets the home spot', async () => {
  await renderSpot()

  fireEvent(screen.getByRole('switch', { name: 'Home spot' }), 'valueChange', true)

  expect(screen.getByRole('switch', { name: 'Home spot' })).toBeChecked()
})

it('shares the public page of the spot', async () => {
  const sharing = { shareLink: jest.fn().mockResolvedValue() }
  await renderSpot({ services: { sharing } })

  pressButton('Share')

  expect(sharing.shareLink).toHaveBeenCalledWith({
    title: 'Kite Beach',
    url: 'https://refolo.example/share/spots/beach'
  })
})

describe.each([
  ['Set alert', 'Wind alert'],
  ['Report conditions', 'Report conditions']
])('the button %s', (label, expectedTitle) => {
  it('opens sign-in for a visitor', async () => {
    await renderSpot()

    pressButton(label)

    expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen()
  })

  it('opens its form for a member', async () => {
    await renderSpot({ user: TEST_MEMBER })

    pressButton(label)
    await advanceTime(100)

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
  })

  it('is disabled offline', async () => {
    await renderSpot()

    await setOnline(false)

    expect(screen.getByRole('button', { name: label })).toBeDisabled()
  })
})

it('says when a linked spot no longer exists', async () => {
  await renderApp({ path: 'spots/gone', routes: { 'GET /spots': createPage([createBeach()]) } })

  expect(await screen.findByText('No longer available')).toBeOnTheScreen()
})
