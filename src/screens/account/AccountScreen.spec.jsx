import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen, userEvent } from '@testing-library/react-native'

import { fakeServices } from '../../../dev/fakes'
import {
  advanceTime,
  createErrorResponse,
  renderApp,
  setOnline,
  storeSlice,
  TEST_MEMBER
} from '../../../dev/testing'

const { keychain } = fakeServices
const createEmptyResponse = () => new Response(null, { status: 204 })
const getRevocations = (server) =>
  server.requests.filter(({ route }) => route === 'DELETE /auth/session')

function renderAccount(path, routes) {
  const defaultRoutes = { 'DELETE /auth/session': createEmptyResponse }
  return renderApp({ path, user: TEST_MEMBER, routes: { ...defaultRoutes, ...routes } })
}

async function pressAndConfirm(name) {
  await userEvent.press(screen.getByRole('button', { name }))
  await userEvent.press(screen.getByTestId('confirm-button'))
  await advanceTime(1000)
}

describe('sign-out', () => {
  it('revokes the token and keeps no copy of it', async () => {
    const server = await renderAccount('account')

    await pressAndConfirm('Sign out')

    expect(getRevocations(server)[0].headers.authorization).toBe('Bearer test-token')
    expect(await keychain.readToken()).toBeNull()
    expect(await keychain.readSignedOutToken()).toBeNull()
  })

  it('takes effect at once while offline', async () => {
    await renderAccount('account')
    await setOnline(false)

    await pressAndConfirm('Sign out')

    expect(screen.getByText('Make Refolo yours')).toBeOnTheScreen()
  })

  it('revokes the token after reconnecting', async () => {
    const server = await renderAccount('account')
    await setOnline(false)
    await pressAndConfirm('Sign out')

    await setOnline(true)
    await advanceTime(100)

    expect(getRevocations(server)).toHaveLength(1)
  })

  it("keeps the next member signed in when the previous member's token is already invalid", async () => {
    await keychain.writeSignedOutToken('previous-token')

    await renderAccount('account', {
      'DELETE /auth/session': createErrorResponse(401, 'unauthorized')
    })

    expect(await keychain.readSignedOutToken()).toBeNull()
    expect(await keychain.readToken()).toBe('test-token')
  })

  it('removes private responses and drafts from phone storage', async () => {
    const entry = { data: 'private text', policy: 'private', savedAt: 0, byteCount: 1 }
    await storeSlice('offlineCache', { entries: { thread: entry } })
    await storeSlice('drafts', { ownerId: TEST_MEMBER.id, valuesByKey: { ad: 'private text' } })
    await renderAccount('account')

    await pressAndConfirm('Sign out')

    for (const sliceName of ['offlineCache', 'drafts', 'session']) {
      expect(await AsyncStorage.getItem(`persist:${sliceName}`)).not.toMatch(/private text|giulia/i)
    }
  })
})

describe('deletion', () => {
  it('signs out once the server has deleted the account', async () => {
    await renderAccount('account/delete', { 'DELETE /me': createEmptyResponse })

    await pressAndConfirm('Delete my account')

    expect(screen.getByText(/^Your account has been deleted/)).toBeOnTheScreen()
    expect(await keychain.readToken()).toBeNull()
  })

  it('keeps the session and shows the error when it fails', async () => {
    await renderAccount('account/delete', {
      'DELETE /me': createErrorResponse(503, 'service_unavailable')
    })

    await pressAndConfirm('Delete my account')

    expect(screen.getByText(/briefly unavailable/)).toBeOnTheScreen()
    expect(await keychain.readToken()).toBe('test-token')
  })
})

it('shows the new name after a change', async () => {
  const renamedMember = { ...TEST_MEMBER, displayName: 'Giulia Russo' }
  const server = await renderAccount('account', { 'PATCH /me': renamedMember })
  await userEvent.press(screen.getByRole('button', { name: /Display name/ }))
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Giulia Russo')
  server.routes['GET /me'] = renamedMember

  await userEvent.press(screen.getByRole('button', { name: 'Save' }))

  expect(await screen.findByRole('button', { name: /Giulia Russo/ })).toBeOnTheScreen()
})

it('closes no other screen when a new name is saved after its form was closed', async () => {
  const respondSlowly = () => new Promise((resolve) => setTimeout(resolve, 5000, TEST_MEMBER))
  await renderAccount('account', { 'PATCH /me': respondSlowly })
  await userEvent.press(screen.getByRole('button', { name: /Display name/ }))
  await userEvent.press(screen.getByRole('button', { name: 'Save' }))
  await userEvent.press(screen.getByRole('button', { name: 'Close' }))

  await advanceTime(5000)

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen()
})
