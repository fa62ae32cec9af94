import { createSlice } from '@reduxjs/toolkit'

export const MAX_CACHED_EDITION_COUNT = 3

/** `cachedEditions` holds complete downloads with their `fileName`, most recently opened first. */
export const editionsSlice = createSlice({
  name: 'editions',
  initialState: { cachedEditions: [], pageByEditionId: {} },
  reducers: {
    editionOpened(state, { payload: cachedEdition }) {
      const otherEditions = state.cachedEditions.filter(({ id }) => id !== cachedEdition.id)
      state.cachedEditions = [cachedEdition, ...otherEditions].slice(0, MAX_CACHED_EDITION_COUNT)
    },
    editionFileLost(state, { payload: editionId }) {
      state.cachedEditions = state.cachedEditions.filter(({ id }) => id !== editionId)
    },
    editionPageChanged(state, { payload: { editionId, pageNumber } }) {
      state.pageByEditionId[editionId] = pageNumber
    }
  },
  selectors: {
    selectCachedEditions: (state) => state.cachedEditions,
    selectCachedEdition: (state, editionId) =>
      state.cachedEditions.find(({ id }) => id === editionId),
    selectEditionPage: (state, editionId) => state.pageByEditionId[editionId] ?? 1
  }
})

export const { editionOpened, editionFileLost, editionPageChanged } = editionsSlice.actions
export const { selectCachedEditions, selectCachedEdition, selectEditionPage } =
  editionsSlice.selectors
