import { sessionExpired, sessionStarted, signedOut, userUpdated } from '../session'
import {
  preferencesChanged,
  preferencesSlice,
  preferencesUploaded,
  selectHomeSpotId,
  selectUnits,
  selectUnsyncedPreferences
} from './preferencesSlice'

jest.mock('react-native-localize', () => ({ findBestLanguageTag: () => ({ languageTag: 'it' }) }))

const MEMBER = {
  id: 'member1',
  isProfileComplete: true,
  units: 'kn',
  language: 'en',
  appearance: 'system',
  homeSpotId: null,
  notificationsEnabled: true,
  emailAlertsEnabled: false
}

const startSession = (changes) => sessionStarted({ user: { ...MEMBER, ...changes } })
const reduceActions = (...actions) => ({
  preferences: actions.reduce(preferencesSlice.reducer, undefined)
})

it("gives a new account the phone's preferences, without the consent to e-mail", () => {
  const state = reduceActions(
    preferencesChanged({ units: 'kmh', homeSpotId: 'gallico', emailAlertsEnabled: true }),
    startSession({ isProfileComplete: false })
  )

  expect(selectUnsyncedPreferences(state)).toEqual({
    units: 'kmh',
    language: 'it',
    appearance: 'system',
    homeSpotId: 'gallico'
  })
})

it("keeps one member's push opt-out from the next new account", () => {
  const state = reduceActions(
    startSession({ notificationsEnabled: false }),
    signedOut(),
    startSession({ id: 'member2', isProfileComplete: false })
  )

  expect(state.preferences.notificationsEnabled).toBe(true)
})

it.each([signedOut(), sessionExpired()])("clears the account's home spot on $type", (action) => {
  const state = reduceActions(startSession({ homeSpotId: 'gallico' }), action)

  expect(selectHomeSpotId(state)).toBeNull()
})

it('keeps a home spot that the account has not stored yet on a 401', () => {
  const state = reduceActions(
    startSession(),
    preferencesChanged({ homeSpotId: 'gallico' }),
    sessionExpired()
  )

  expect(selectHomeSpotId(state)).toBe('gallico')
})

it("replaces a visitor's preferences with those of an existing account", () => {
  const state = reduceActions(preferencesChanged({ units: 'kmh' }), startSession({ units: 'ms' }))

  expect(selectUnits(state)).toBe('ms')
})

it('keeps an unsynced change when the same member signs in again after a 401', () => {
  const state = reduceActions(
    startSession(),
    preferencesChanged({ units: 'kmh' }),
    sessionExpired(),
    startSession()
  )

  expect(selectUnsyncedPreferences(state)).toEqual({ units: 'kmh' })
})

it("keeps an unsynced change when the account's older value arrives", () => {
  const state = reduceActions(preferencesChanged({ units: 'kmh' }), userUpdated(MEMBER))

  expect(selectUnits(state)).toBe('kmh')
})

it('keeps a key unsynced when it changed again during its upload', () => {
  const state = reduceActions(
    preferencesChanged({ units: 'ms' }),
    preferencesUploaded({ units: 'kmh' })
  )

  expect(selectUnsyncedPreferences(state)).toEqual({ units: 'ms' })
})

it('never uploads the selected port', () => {
  const state = reduceActions(preferencesChanged({ portId: 'messina' }))

  expect(selectUnsyncedPreferences(state)).toBeNull()
})
