import { fireEvent, screen, userEvent } from '@testing-library/react-native'

import {
  advanceTime,
  createErrorResponse,
  createPage,
  renderApp,
  setOnline,
  TEST_MEMBER
} from '../../../dev/testing'

const getChoice = (name) => screen.getByRole('tab', { name })
const getUploads = (server) =>
  server.requests.filter(({ route }) => route === 'PATCH /me').map(({ body }) => body)

/** Opens Preferences against a server whose /me stores what it is sent. */
function renderWithAccount(storedValues, preferences) {
  const account = { ...TEST_MEMBER, ...storedValues }
  const routes = {
    'GET /spots': createPage([{ id: 'gallico', name: 'Gallico', latestReading: null }]),
    'GET /me': () => account,
    'PATCH /me': ({ body }) => Object.assign(account, body)
  }
  return renderApp({ path: 'preferences', user: TEST_MEMBER, routes, preferences })
}

async function chooseOption(name) {
  await userEvent.press(getChoice(name))
  await advanceTime(100)
}

it('applies a change made on another phone', async () => {
  await renderWithAccount({ units: 'ms' })

  expect(getChoice('m/s')).toBeSelected()
})

it('uploads only the changed preference, once', async () => {
  const server = await renderWithAccount()

  await chooseOption('km/h')
  await advanceTime(60_000)

  expect(getUploads(server)).toEqual([{ units: 'kmh' }])
})

it('uploads a change made offline after reconnecting', async () => {
  const server = await renderWithAccount()
  await setOnline(false)
  await chooseOption('km/h')

  await setOnline(true)
  await advanceTime(100)

  expect(getUploads(server)).toEqual([{ units: 'kmh' }])
  expect(getChoice('km/h')).toBeSelected()
})

it('uploads a change left over from the previous launch', async () => {
  const server = await renderWithAccount({}, { units: 'ms', unsyncedKeys: ['units'] })

  expect(getUploads(server)).toEqual([{ units: 'ms' }])
})

it('retries a failed upload after a delay', async () => {
  const server = await renderWithAccount()
  server.routes['PATCH /me'] = createErrorResponse(503, 'service_unavailable')
  await chooseOption('km/h')
  server.routes['PATCH /me'] = { ...TEST_MEMBER, units: 'kmh' }

  await advanceTime(16_000)

  expect(getUploads(server)).toHaveLength(2)
})

it("keeps a visitor's change on the phone", async () => {
  const server = await renderApp({ path: 'preferences' })

  await chooseOption('Italiano')

  expect(screen.getByText('Unità di velocità')).toBeOnTheScreen()
  expect(getUploads(server)).toEqual([])
})

it('uploads the opt-out of push notifications', async () => {
  const server = await renderWithAccount()

  fireEvent(screen.getByLabelText('Push notifications'), 'valueChange', false)
  await advanceTime(100)

  expect(getUploads(server)).toEqual([{ notificationsEnabled: false }])
})

it('clears a home spot that the server no longer knows', async () => {
  const server = await renderWithAccount()
  server.routes['PATCH /me'] = ({ body }) =>
    body.homeSpotId ? createErrorResponse(422, 'unknown_spot') : TEST_MEMBER
  await userEvent.press(screen.getByRole('button', { name: /Home spot/ }))

  await userEvent.press(screen.getByRole('menuitem', { name: 'Gallico' }))
  await advanceTime(100)
  await advanceTime(16_000)

  expect(getUploads(server)).toEqual([{ homeSpotId: 'gallico' }, { homeSpotId: null }])
})
