import { createSlice } from '@reduxjs/toolkit'
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query'

import { isSessionChange } from '../session'

export const MAX_CACHE_BYTES = 900_000
const ENTRY_OVERHEAD_BYTES = 120

export const OFFLINE_POLICY = {
  /** Identical for everyone, and evicted only after all other entries. */
  essential: 'essential',
  /** Identical for everyone. */
  public: 'public',
  /** Depends on who is signed in, and is deleted when that changes. */
  private: 'private',
  /** Never stored. */
  none: 'none'
}

export function getOfflineKey(endpoint, queryArgs) {
  return defaultSerializeQueryArgs({ endpointName: endpoint.name, queryArgs })
}

function measureStoredBytes(key, data) {
  // redux-persist serialises twice, which escapes every quote.
  const storedText = JSON.stringify(JSON.stringify({ [key]: data }))
  return new TextEncoder().encode(storedText).length + ENTRY_OVERHEAD_BYTES
}

function compareRetentionPriority([, first], [, second]) {
  const getRank = (entry) => Number(entry.policy === OFFLINE_POLICY.essential)
  return getRank(second) - getRank(first) || second.savedAt - first.savedAt
}

function evictEntriesOverLimit(entries) {
  let retainedBytes = 0
  for (const [key, entry] of Object.entries(entries).sort(compareRetentionPriority)) {
    if (retainedBytes + entry.byteCount > MAX_CACHE_BYTES) delete entries[key]
    else retainedBytes += entry.byteCount
  }
}

/** The last successful response of each query, independent of RTK Query's own eviction. */
export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState: { entries: {} },
  reducers: {
    responseSaved(state, { payload: { key, data, policy, savedAt } }) {
      state.entries[key] = { data, policy, savedAt, byteCount: measureStoredBytes(key, data) }
      evictEntriesOverLimit(state.entries)
    },
    responseDeleted(state, { payload: key }) {
      delete state.entries[key]
    }
  },
  extraReducers: (builder) => {
    builder.addMatcher(isSessionChange, (state) => {
      for (const [key, entry] of Object.entries(state.entries)) {
        if (entry.policy === OFFLINE_POLICY.private) delete state.entries[key]
      }
    })
  },
  selectors: {
    selectSavedResponse: (state, key) => state.entries[key],
    selectSavedResponses: (state) => state.entries
  }
})

export const { responseSaved, responseDeleted } = offlineCacheSlice.actions
export const { selectSavedResponse, selectSavedResponses } = offlineCacheSlice.selectors
