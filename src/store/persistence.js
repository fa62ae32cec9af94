import AsyncStorage from '@react-native-async-storage/async-storage'
import { createMigrate, persistReducer } from 'redux-persist'

/** Increase this with each change to a persisted shape, and add a migration under that number. */
const STORAGE_VERSION = 1
const MIGRATIONS_BY_SLICE = {}

/** Persists a slice under its own key, so that damage to one slice never affects another. */
export function persistSlice(slice, options) {
  return persistReducer(
    {
      key: slice.name,
      storage: AsyncStorage,
      version: STORAGE_VERSION,
      migrate: createMigrate(MIGRATIONS_BY_SLICE[slice.name] ?? {}),
      // The default timeout would replace stored data with the initial state on a slow start.
      timeout: 0,
      ...options
    },
    slice.reducer
  )
}
