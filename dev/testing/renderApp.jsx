import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { act, render, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { App } from '../../src/App'
import { fakeServices } from '../fakes'
import { createRealtime } from '../fakes/realtime'
import { mockServer } from './mockServer'

export const TEST_MEMBER = {
  id: 'member1',
  email: 'giulia@example.org',
  displayName: 'Giulia R.',
  isProfileComplete: true,
  units: 'kn',
  language: 'en',
  appearance: 'system',
  homeSpotId: null,
  notificationsEnabled: true,
  emailAlertsEnabled: false,
  status: 'active',
  createdAt: '2026-05-01T10:00:00Z'
}

/** Writes a slice to phone storage in redux-persist's format. */
export function storeSlice(sliceName, state) {
  const fields = Object.entries(state).map(([name, value]) => [name, JSON.stringify(value)])
  return AsyncStorage.setItem(`persist:${sliceName}`, JSON.stringify(Object.fromEntries(fields)))
}

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs))

export async function setOnline(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall
  await act(async () => listener({ isConnected }))
}

/**
 * Renders the whole app with the real store and navigators, opened at refolo://`path`.
 * `user` signs that user in. Returns the result of `mockServer(routes)`.
 */
export async function renderApp({ path, routes, user, preferences, services } = {}) {
  const server = mockServer({ ...(user && { 'GET /me': { ...user, ...preferences } }), ...routes })
  if (preferences) await storeSlice('preferences', preferences)
  if (user) {
    await storeSlice('session', { user })
    await fakeServices.keychain.writeToken('test-token')
  }
  Linking.getInitialURL.mockResolvedValue(path ? `refolo://${path}` : null)
  const splashScreen = { hideSplashScreen: jest.fn() }

  render(
    <App services={{ ...fakeServices, splashScreen, realtime: createRealtime(), ...services }} />
  )
  await waitFor(() => expect(splashScreen.hideSplashScreen).toHaveBeenCalled())
  await advanceTime(100)
  return server
}
