import { createSlice } from '@reduxjs/toolkit'
import { REHYDRATE } from 'redux-persist'

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: { isOnline: true, isForeground: true, storageFailure: null },
  reducers: {
    connectionChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground
    },
    storageWriteFailed(state) {
      state.storageFailure = 'write'
    }
  },
  extraReducers: (builder) => {
    builder.addCase(REHYDRATE, (state, action) => {
      if (action.err) state.storageFailure = 'read'
    })
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
    selectStorageFailure: (state) => state.storageFailure
  }
})

export const { connectionChanged, foregroundChanged, storageWriteFailed } = runtimeSlice.actions
export const { selectIsOnline, selectIsForeground, selectStorageFailure } = runtimeSlice.selectors
