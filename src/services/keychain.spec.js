import { setGenericPassword } from 'react-native-keychain'

import * as keychain from './keychain'

jest.mock('react-native-keychain', () => {
  const passwordByService = new Map()
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: async ({ service }) =>
      passwordByService.has(service) && { password: passwordByService.get(service) },
    setGenericPassword: jest.fn(async (_username, password, { service }) => {
      passwordByService.set(service, password)
    }),
    resetGenericPassword: async ({ service }) => passwordByService.delete(service)
  }
})

it('reads null after the token is deleted', async () => {
  await keychain.writeToken('token')

  await keychain.deleteToken()

  expect(await keychain.readToken()).toBeNull()
})

it('keeps the signed-out token when the session token is deleted', async () => {
  await keychain.writeSignedOutToken('previous-token')

  await keychain.deleteToken()

  expect(await keychain.readSignedOutToken()).toBe('previous-token')
})

it('keeps the token out of backups', async () => {
  await keychain.writeToken('token')

  expect(setGenericPassword.mock.lastCall[2].accessible).toMatch(/ThisDeviceOnly$/)
})

it('rejects when the keychain refuses a write', async () => {
  setGenericPassword.mockRejectedValueOnce(new Error('Keystore unavailable'))

  await expect(keychain.writeToken('token')).rejects.toThrow('Keystore unavailable')
})
