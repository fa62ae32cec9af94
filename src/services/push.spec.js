import { checkNotifications, requestNotifications } from 'react-native-permissions'

import * as push from './push'

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'))

// A granted request clears the adapter's record of an earlier refusal.
beforeEach(() => {
  requestNotifications.mockResolvedValue({ status: 'granted', settings: {} })
  return push.requestPermission()
})

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied']
])('maps the checked status %s to %s', async (status, expected) => {
  checkNotifications.mockResolvedValue({ status, settings: {} })

  expect(await push.getPermission()).toBe(expected)
})

it('stays denied after a refusal, although the check on Android never answers blocked', async () => {
  requestNotifications.mockResolvedValue({ status: 'blocked', settings: {} })
  checkNotifications.mockResolvedValue({ status: 'denied', settings: {} })
  await push.requestPermission()

  expect(await push.getPermission()).toBe('denied')
})

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied']
])('maps the requested status %s to %s', async (status, expected) => {
  requestNotifications.mockResolvedValue({ status, settings: {} })

  expect(await push.requestPermission()).toBe(expected)
})

it('propagates a native failure', async () => {
  requestNotifications.mockRejectedValue(new Error('No activity'))

  await expect(push.requestPermission()).rejects.toThrow('No activity')
})

it('has no token without a transport', async () => {
  expect(await push.register()).toBeNull()
})
