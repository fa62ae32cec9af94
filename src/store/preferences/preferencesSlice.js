import { createSlice, isAnyOf } from '@reduxjs/toolkit'

import { getDeviceLanguage } from '../../i18n'
import { sessionExpired, sessionStarted, signedOut, userUpdated } from '../session'

// What a new account takes from the phone. Notifications are each member's own choice.
const INHERITED_KEYS = ['units', 'language', 'appearance', 'homeSpotId']
const ACCOUNT_KEYS = [...INHERITED_KEYS, 'notificationsEnabled', 'emailAlertsEnabled']

const resolveLanguage = (language) => language ?? getDeviceLanguage()
const getValue = (state, key) => (key === 'language' ? resolveLanguage(state.language) : state[key])

function applyAccountValues(state, user) {
  state.accountId = user.id
  for (const key of ACCOUNT_KEYS) {
    if (!state.unsyncedKeys.includes(key)) state[key] = user[key]
  }
}

/** The phone's copy is the one that screens read and write. `AccountSync` uploads its changes. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    units: 'kn',
    // null follows the phone's language.
    language: null,
    appearance: 'system',
    notificationsEnabled: true,
    emailAlertsEnabled: false,
    homeSpotId: null,
    portId: null,
    // The account last signed in, and the keys changed here that it has not stored yet.
    accountId: null,
    unsyncedKeys: []
  },
  reducers: {
    preferencesChanged(state, { payload: changes }) {
      Object.assign(state, changes)
      state.unsyncedKeys = ACCOUNT_KEYS.filter(
        (key) => key in changes || state.unsyncedKeys.includes(key)
      )
    },
    preferencesUploaded(state, { payload: uploadedValues }) {
      state.unsyncedKeys = state.unsyncedKeys.filter(
        (key) => getValue(state, key) !== uploadedValues[key]
      )
    }
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, (state, { payload: { user } }) => {
      if (!user.isProfileComplete) state.unsyncedKeys = INHERITED_KEYS
      else if (user.id !== state.accountId) state.unsyncedKeys = []
      applyAccountValues(state, user)
    })
    builder.addCase(userUpdated, (state, { payload: user }) => applyAccountValues(state, user))
    // The home spot reveals where a member sails, so the phone's next user must not see it.
    builder.addMatcher(isAnyOf(signedOut, sessionExpired), (state) => {
      if (!state.unsyncedKeys.includes('homeSpotId')) state.homeSpotId = null
    })
  },
  selectors: {
    selectPreferences: (state) => state,
    selectUnits: (state) => state.units,
    selectLanguage: (state) => resolveLanguage(state.language),
    selectAppearance: (state) => state.appearance,
    selectHomeSpotId: (state) => state.homeSpotId,
    selectPortId: (state) => state.portId,
    /** The body of the PATCH /me that is due, or null. Compare results with `shallowEqual`. */
    selectUnsyncedPreferences: (state) =>
      state.unsyncedKeys.length > 0
        ? Object.fromEntries(state.unsyncedKeys.map((key) => [key, getValue(state, key)]))
        : null
  }
})

export const { preferencesChanged, preferencesUploaded } = preferencesSlice.actions
export const {
  selectPreferences,
  selectUnits,
  selectLanguage,
  selectAppearance,
  selectHomeSpotId,
  selectPortId,
  selectUnsyncedPreferences
} = preferencesSlice.selectors
