import { fireEvent, screen, userEvent } from '@testing-library/react-native'

import * as push from '../../../dev/fakes/push'
import {
  advanceTime,
  createErrorResponse,
  createPage,
  renderApp,
  setOnline,
  TEST_MEMBER,
  TEST_REGION
} from '../../../dev/testing'
import { createAlerts, TEST_ALERT } from '../../../dev/testing/alerts'

const NOW = '2025-06-04T10:00:00Z'
const SPOT = {
  id: 'pellaro',
  name: 'Punta Pellaro',
  latestReading: { time: NOW, speedKn: 9, gustKn: null, dirDeg: 0 }
}
// Friday 11:00 and 12:00 in the region.
const FORECAST = {
  issuedAt: NOW,
  items: ['2025-06-06T09:00:00Z', '2025-06-06T10:00:00Z'].map((time) => ({
    time,
    speedKn: 18,
    dirDeg: 0
  }))
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }))
const pressCheckbox = (name) => userEvent.press(screen.getByRole('checkbox', { name }))
const listBodies = (server, expectedRoute) =>
  server.requests.filter(({ route }) => route === expectedRoute).map(({ body }) => body)

function adjustSlider(name, actionName) {
  fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } })
}

async function saveAlert() {
  await pressButton('Save alert')
  await advanceTime(100)
}

async function renderEditor({ query = 'spotId=pellaro', user, routes } = {}) {
  const server = await renderApp({
    path: `alerts/edit?${query}`,
    user: { ...TEST_MEMBER, ...user },
    routes: {
      'GET /spots': createPage([SPOT]),
      'GET /spots/pellaro/forecast': FORECAST,
      'GET /me/alerts': createPage([TEST_ALERT]),
      'POST /me/alerts': TEST_ALERT,
      'PATCH /me/alerts/alert1': TEST_ALERT,
      'DELETE /me/alerts/alert1': {},
      ...routes
    }
  })
  await advanceTime(100)
  return server
}

beforeEach(() => {
  jest.setSystemTime(new Date(NOW))
  push.setPermission('granted')
})

it('saves the chosen speeds, directions and days', async () => {
  const server = await renderEditor()
  adjustSlider('Minimum speed', 'increment')
  adjustSlider('Maximum speed', 'decrement')
  await pressCheckbox('West')
  await pressCheckbox('Monday')

  await saveAlert()

  expect(listBodies(server, 'POST /me/alerts')).toEqual([
    {
      spotId: 'pellaro',
      minKn: 16,
      maxKn: 60,
      directions: ['W'],
      activeDays: [2, 3, 4, 5, 6, 0],
      fromHour: null,
      toHour: null,
      idempotencyKey: expect.any(String)
    }
  ])
})

it('removes the maximum at the end of the slider', async () => {
  await renderEditor()
  adjustSlider('Maximum speed', 'decrement')

  adjustSlider('Maximum speed', 'increment')

  expect(await screen.findByText('15 kn or more')).toBeOnTheScreen()
})

it('saves hours that run over midnight', async () => {
  const server = await renderEditor({ query: 'alertId=alert1' })
  await pressButton(/Until/)
  await userEvent.press(screen.getByRole('menuitem', { name: '02:00' }))

  await saveAlert()

  expect(listBodies(server, 'PATCH /me/alerts/alert1')).toMatchObject([{ fromHour: 7, toHour: 2 }])
})

it('shows the next match in the forecast', async () => {
  await renderEditor()

  expect(screen.getByText('Next match in the forecast: Friday 11:00–13:00')).toBeOnTheScreen()
})

it('updates the next match as the form changes', async () => {
  await renderEditor()

  await pressCheckbox('South')

  expect(screen.getByText('No match in the current forecast')).toBeOnTheScreen()
})

it('tells a missing forecast from one without a match', async () => {
  await renderEditor({ routes: { 'GET /spots/pellaro/forecast': { issuedAt: null, items: [] } } })

  expect(screen.getByText('No forecast available for this spot')).toBeOnTheScreen()
})

it('warns about a spot without live readings', async () => {
  await renderEditor({ routes: { 'GET /spots': createPage([{ ...SPOT, latestReading: null }]) } })

  expect(screen.getByText(/no live readings right now/)).toBeOnTheScreen()
})

it('requires a spot', async () => {
  const server = await renderEditor({ query: '' })

  await saveAlert()

  expect(screen.getByText('Choose a spot.')).toBeOnTheScreen()
  expect(listBodies(server, 'POST /me/alerts')).toEqual([])
})

it('requires a day', async () => {
  await renderEditor({ query: 'alertId=alert1' })

  for (const day of ['Friday', 'Saturday', 'Sunday']) await pressCheckbox(day)

  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen()
})

it('disables saving an 11th alert', async () => {
  await renderEditor({ routes: { 'GET /me/alerts': createPage(createAlerts(10)) } })

  expect(screen.getByText(/limit of 10 alerts/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Save alert' })).toBeDisabled()
})

it('allows editing at the limit', async () => {
  const routes = { 'GET /me/alerts': createPage(createAlerts(10)) }

  await renderEditor({ query: 'alertId=alert1', routes })

  expect(screen.getByRole('button', { name: 'Save alert' })).toBeEnabled()
})

it('disables saving while offline', async () => {
  await renderEditor()

  await setOnline(false)

  expect(screen.getByRole('button', { name: 'Save alert' })).toBeDisabled()
})

it('retries a failed save with the same idempotency key', async () => {
  const routes = { 'POST /me/alerts': createErrorResponse(503, 'service_unavailable') }
  const server = await renderEditor({ routes })
  await saveAlert()

  await saveAlert()

  const [firstBody, secondBody] = listBodies(server, 'POST /me/alerts')
  expect(secondBody.idempotencyKey).toBe(firstBody.idempotencyKey)
})

it('keeps the edits after a 401', async () => {
  const routes = { 'PATCH /me/alerts/alert1': createErrorResponse(401, 'unauthorized') }
  await renderEditor({ query: 'alertId=alert1', routes })
  await pressCheckbox('South')

  await saveAlert()
  await pressButton('Close')

  expect(await screen.findByRole('checkbox', { name: 'South' })).toBeChecked()
})

it('asks for the permission on saving', async () => {
  push.setPermission('undetermined')
  await renderEditor()

  await saveAlert()

  expect(await push.getPermission()).toBe('granted')
})

it('warns that no alert will be delivered when the permission is denied', async () => {
  push.setPermission('denied')
  await renderEditor()

  await saveAlert()

  expect(screen.getByText(/^No alert will be delivered until/)).toBeOnTheScreen()
})

it('warns when notifications are off in the preferences', async () => {
  await renderEditor({ user: { notificationsEnabled: false } })

  await saveAlert()

  expect(screen.getByText(/off in Preferences, so it won't be delivered/)).toBeOnTheScreen()
})

it('neither prompts nor promises a push when the server has no transport', async () => {
  push.setPermission('undetermined')
  await renderEditor({ routes: { 'GET /region': { ...TEST_REGION, isPushAvailable: false } } })

  await saveAlert()

  expect(screen.getByText(/Phone notifications aren't available yet/)).toBeOnTheScreen()
  expect(await push.getPermission()).toBe('undetermined')
})

it('asks before discarding changes', async () => {
  await renderEditor()
  await pressCheckbox('West')

  await pressButton('Close')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

it('deletes an alert after confirmation', async () => {
  const server = await renderEditor({ query: 'alertId=alert1' })
  await pressButton('Delete alert')

  await pressButton('Delete')

  expect(await screen.findByText('Alert deleted.')).toBeOnTheScreen()
  expect(listBodies(server, 'DELETE /me/alerts/alert1')).toHaveLength(1)
})

it('says so when the alert no longer exists', async () => {
  await renderEditor({ query: 'alertId=unknown' })

  expect(screen.getByText('This alert was deleted')).toBeOnTheScreen()
})

it('closes no other screen when the response arrives after the editor was closed', async () => {
  const respondSlowly = () => new Promise((resolve) => setTimeout(resolve, 5000, TEST_ALERT))
  await renderEditor({ routes: { 'POST /me/alerts': respondSlowly } })
  await saveAlert()
  await pressButton('Close')
  await userEvent.press(screen.getByRole('tab', { name: 'My Space' }))
  await pressButton(/Preferences/)

  await advanceTime(5000)

  expect(screen.getByText('Speed unit')).toBeOnTheScreen()
})
