import { createSlice } from '@reduxjs/toolkit'

import { sessionStarted, signedOut } from '../session'

const initialState = { ownerId: null, valuesByKey: {} }

/** Unsent form values. They survive a restart and a 401, but never reach another member. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, { payload: { key, values } }) {
      state.valuesByKey[key] = values
    },
    draftDeleted(state, { payload: key }) {
      delete state.valuesByKey[key]
    }
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState)
    builder.addCase(sessionStarted, (state, { payload: { user } }) =>
      state.ownerId === user.id ? state : { ...initialState, ownerId: user.id }
    )
  },
  selectors: {
    selectDraft: (state, key) => state.valuesByKey[key]
  }
})

export const { draftSaved, draftDeleted } = draftsSlice.actions
export const { selectDraft } = draftsSlice.selectors
