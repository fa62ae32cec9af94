import { createSlice } from '@reduxjs/toolkit'

import { getDeviceLanguage } from '../../i18n'

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    units: 'kn',
    // null follows the phone's language.
    language: null,
    appearance: 'system',
    notificationsEnabled: true,
    homeSpotId: null,
    portId: null
  },
  reducers: {
    preferencesChanged(state, { payload: changes }) {
      Object.assign(state, changes)
    }
  },
  selectors: {
    selectPreferences: (state) => state,
    selectUnits: (state) => state.units,
    selectLanguage: (state) => state.language ?? getDeviceLanguage(),
    selectAppearance: (state) => state.appearance,
    selectHomeSpotId: (state) => state.homeSpotId,
    selectPortId: (state) => state.portId
  }
})

export const { preferencesChanged } = preferencesSlice.actions
export const {
  selectPreferences,
  selectUnits,
  selectLanguage,
  selectAppearance,
  selectHomeSpotId,
  selectPortId
} = preferencesSlice.selectors
