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

const NOTIFICATION = {
  id: '1',
  spotId: 'pellaro',
  spotName: 'Punta Pellaro',
  firedAt: '2025-06-01T22:30:00Z',
  readingTime: '2025-06-01T22:29:00Z',
  speedKn: 18,
  gustKn: 24,
  dirDeg: 0
}

const getAlertSwitch = () => screen.getByLabelText('Alert for Punta Pellaro')

function renderAlerts({ alerts = [TEST_ALERT], user, routes, services } = {}) {
  return renderApp({
    path: 'alerts',
    user: { ...TEST_MEMBER, ...user },
    services,
    routes: {
      'GET /me/alerts': createPage(alerts),
      'GET /me/alert-notifications': createPage([NOTIFICATION]),
      ...routes
    }
  })
}

beforeEach(() => push.setPermission('granted'))

it('summarises the conditions of an alert', async () => {
  await renderAlerts()

  expect(screen.getByText('15 – 28 kn')).toBeOnTheScreen()
  expect(screen.getByText('NNW – NNE')).toBeOnTheScreen()
  expect(screen.getByText('Fri – Sun · 07:00–21:00')).toBeOnTheScreen()
})

it.each([
  ['kmh', '28 – 52 km/h'],
  ['ms', '7.7 – 14.4 m/s']
])('shows the speed range in %s', async (units, expectedText) => {
  await renderAlerts({ user: { units } })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it('pauses an alert before the server answers', async () => {
  await renderAlerts({ routes: { 'PATCH /me/alerts/alert1': () => new Promise(() => {}) } })

  fireEvent(getAlertSwitch(), 'valueChange', false)
  await advanceTime(100)

  expect(screen.getByText('Paused')).toBeOnTheScreen()
})

it('rolls the switch back when the server fails', async () => {
  const server = await renderAlerts()
  const failure = createErrorResponse(503, 'service_unavailable')
  Object.assign(server.routes, { 'PATCH /me/alerts/alert1': failure, 'GET /me/alerts': failure })

  fireEvent(getAlertSwitch(), 'valueChange', false)
  await advanceTime(100)

  expect(screen.getByText(/briefly unavailable/)).toBeOnTheScreen()
  expect(screen.queryByText('Paused')).not.toBeOnTheScreen()
})

it('does not change an alert while offline', async () => {
  await renderAlerts()
  await setOnline(false)

  fireEvent(getAlertSwitch(), 'valueChange', false)

  expect(screen.getByText(/Try again when you're connected/)).toBeOnTheScreen()
  expect(screen.queryByText('Paused')).not.toBeOnTheScreen()
})

it('explains the limit instead of opening the editor for an 11th alert', async () => {
  await renderAlerts({ alerts: createAlerts(10) })

  await userEvent.press(screen.getByRole('button', { name: 'New alert' }))

  expect(screen.getByText(/limit of 10 alerts/)).toBeOnTheScreen()
})

it('stores the e-mail opt-in on the account', async () => {
  const updateMe = jest.fn(({ body }) => ({ ...TEST_MEMBER, ...body }))
  await renderAlerts({ routes: { 'PATCH /me': updateMe } })

  fireEvent(screen.getByLabelText('Send alerts by e-mail'), 'valueChange', true)
  await advanceTime(100)

  expect(updateMe.mock.lastCall[0].body).toEqual({ emailAlertsEnabled: true })
})

it("lists fired alerts at the region's time", async () => {
  await renderAlerts()

  await userEvent.press(screen.getByRole('tab', { name: 'History' }))

  expect(screen.getByText('Mon 2 Jun 2025 · 00:30')).toBeOnTheScreen()
  expect(screen.getByText('18 kn from N · gusts 24 kn')).toBeOnTheScreen()
})

it('warns when the permission is denied', async () => {
  push.setPermission('denied')

  await renderAlerts()

  expect(screen.getByText(/blocked for Refolo/)).toBeOnTheScreen()
})

it('removes the permission notice once notifications are allowed', async () => {
  push.setPermission('undetermined')
  await renderAlerts()

  await userEvent.press(screen.getByRole('button', { name: 'Allow notifications' }))

  expect(screen.queryByText(/until you allow notifications/)).not.toBeOnTheScreen()
})

it('says that push is unavailable when the server has no transport', async () => {
  await renderAlerts({ routes: { 'GET /region': { ...TEST_REGION, isPushAvailable: false } } })

  expect(screen.getByText(/aren't available yet/)).toBeOnTheScreen()
})

it('says that push is unavailable when the app has no transport', async () => {
  await renderAlerts({ services: { push: { ...push, register: async () => null } } })

  expect(screen.getByText(/aren't available yet/)).toBeOnTheScreen()
})

it('invites a visitor to sign in', async () => {
  await renderApp({ path: 'alerts' })

  expect(screen.getByText('Never miss a session')).toBeOnTheScreen()
})
