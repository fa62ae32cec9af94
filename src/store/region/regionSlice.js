import { createSlice } from '@reduxjs/toolkit'

export const regionSlice = createSlice({
  name: 'region',
  initialState: { description: null },
  reducers: {
    regionReceived(state, { payload: description }) {
      state.description = description
    }
  },
  selectors: {
    /** Null until the first response. No other request succeeds before that. */
    selectRegion: (state) => state.description,
    selectTimeZone: (state) => state.description?.timeZone ?? 'UTC'
  }
})

export const { regionReceived } = regionSlice.actions
export const { selectRegion, selectTimeZone } = regionSlice.selectors
