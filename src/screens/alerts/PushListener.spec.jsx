import { act, screen, userEvent } from '@testing-library/react-native'

import * as push from '../../../dev/fakes/push'
import {
  advanceTime,
  createErrorResponse,
  createPage,
  renderApp,
  setOnline,
  TEST_MEMBER
} from '../../../dev/testing'

const SPOT = {
  id: 'pellaro',
  name: 'Pellaro',
  lat: 38,
  lon: 15.6,
  kind: 'spot',
  sports: [],
  sourceSpot: null,
  latestReading: null
}
const SPOT_ROUTES = { 'GET /spots': createPage([SPOT]) }
const MESSAGE = { title: 'Wind at Pellaro', body: '18 kn from W', url: 'refolo://spots/pellaro' }

const listRegisteredTokens = (server) =>
  server.requests
    .filter(({ route }) => route === 'PUT /me/push-token')
    .map(({ body }) => body.token)

async function triggerMessage(changes) {
  await act(async () => push.triggerMessage({ ...MESSAGE, ...changes }))
  await advanceTime(100)
}

beforeEach(() => push.setPermission('undetermined'))

it('registers the token of a signed-in member without prompting', async () => {
  const server = await renderApp({ user: TEST_MEMBER })

  expect(listRegisteredTokens(server)).toEqual([await push.register()])
  expect(await push.getPermission()).toBe('undetermined')
})

it('registers nothing for a visitor', async () => {
  const server = await renderApp()

  expect(listRegisteredTokens(server)).toEqual([])
})

it('registers nothing without a token', async () => {
  const services = { push: { ...push, register: async () => null } }

  const server = await renderApp({ user: TEST_MEMBER, services })

  expect(listRegisteredTokens(server)).toEqual([])
})

it('retries a failed registration after reconnecting', async () => {
  const routes = { 'PUT /me/push-token': createErrorResponse(503, 'service_unavailable') }
  const server = await renderApp({ user: TEST_MEMBER, routes })

  await setOnline(false)
  await setOnline(true)
  await advanceTime(100)

  expect(listRegisteredTokens(server)).toHaveLength(2)
})

it('opens the spot of a tapped notification', async () => {
  await renderApp({ user: TEST_MEMBER, routes: SPOT_ROUTES })

  await triggerMessage()

  expect(screen.getByRole('heading', { name: SPOT.name })).toBeOnTheScreen()
})

it('opens the conversation of a tapped notification', async () => {
  const server = await renderApp({ user: TEST_MEMBER })

  await triggerMessage({ url: 'refolo://threads/thread1' })

  expect(server.requests.map(({ route }) => route)).toContain('GET /threads/thread1')
})

it('stays on the current screen when a message arrives in the open app', async () => {
  await renderApp({ user: TEST_MEMBER })

  await triggerMessage({ isForeground: true })

  expect(screen.getByText(/Wind at Pellaro/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen()
})

it('opens the spot from a message that arrived in the open app', async () => {
  await renderApp({ user: TEST_MEMBER, routes: SPOT_ROUTES })
  await triggerMessage({ isForeground: true })

  await userEvent.press(screen.getByRole('button', { name: 'Open' }))
  await advanceTime(100)

  expect(screen.getByRole('heading', { name: SPOT.name })).toBeOnTheScreen()
})

describe('a message that arrives during a conversation', () => {
  const CHAT_MESSAGE = { title: 'Marco T.', body: 'Still for sale?', isForeground: true }

  it('shows no banner when it belongs to that conversation', async () => {
    await renderApp({ path: 'threads/thread1', user: TEST_MEMBER })

    await triggerMessage({ ...CHAT_MESSAGE, url: 'refolo://threads/thread1' })

    expect(screen.queryByText(/Still for sale/)).not.toBeOnTheScreen()
  })

  it('shows a banner when it belongs to another conversation', async () => {
    await renderApp({ path: 'threads/thread1', user: TEST_MEMBER })

    await triggerMessage({ ...CHAT_MESSAGE, url: 'refolo://threads/thread2' })

    expect(screen.getByText(/Still for sale/)).toBeOnTheScreen()
  })
})

it('ignores a link to anything else', async () => {
  await renderApp({ user: TEST_MEMBER })

  await triggerMessage({ url: 'https://example.org/spots/pellaro' })

  expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen()
})
