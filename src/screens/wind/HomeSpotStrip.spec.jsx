import { fireEvent, screen } from '@testing-library/react-native'

import { createPage, renderApp } from '../../../dev/testing'
import { createBeach, createCape, createReading, NOW } from '../../../dev/testing/windFixtures'

const WINDY_CAPE = createCape({ latestReading: createReading({ speedKn: 26 }) })

async function renderStrip(homeSpotId, beach = createBeach()) {
  const routes = { 'GET /spots': createPage([beach, WINDY_CAPE]) }
  await renderApp({ routes, preferences: { homeSpotId } })
  return screen.findByHintText('Opens the live wind and the forecast')
}

beforeEach(() => jest.setSystemTime(NOW))

it('shows the home spot and its speed', async () => {
  expect(await renderStrip('beach')).toHaveTextContent(/^18Kite Beach/)
})

it('gives the direction, gusts and age a line of their own', async () => {
  await renderStrip('beach')

  expect(screen.getByText('W · gusts 24 kn · 4 min ago')).toBeOnTheScreen()
})

it.each([null, 'deleted-spot'])('shows the windiest spot for the home spot %s', async (spotId) => {
  expect(await renderStrip(spotId)).toHaveTextContent(/North Cape/)
})

it('labels an outdated reading', async () => {
  const beach = createBeach({ latestReading: createReading({ ageMinutes: 120 }) })

  expect(await renderStrip('beach', beach)).toHaveTextContent(/outdated · 2 hours ago/)
})

it('opens the spot', async () => {
  fireEvent.press(await renderStrip('beach'))

  expect(await screen.findByRole('heading', { name: 'Kite Beach' })).toBeOnTheScreen()
})
