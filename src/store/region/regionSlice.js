import { createSelector, createSlice } from '@reduxjs/toolkit'

import { createTimeZone } from '../../tools/dates'

const ZERO_OFFSET = [{ validFrom: 0, minutes: 0 }]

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
    selectTimeZone: createSelector(
      (state) => state.description?.utcOffsets ?? ZERO_OFFSET,
      createTimeZone
    )
  }
})

export const { regionReceived } = regionSlice.actions
export const { selectRegion, selectTimeZone } = regionSlice.selectors
