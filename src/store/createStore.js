import { configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit'
import { FLUSH, PAUSE, PERSIST, persistStore, PURGE, REGISTER, REHYDRATE } from 'redux-persist'

import { api } from './api'
import { draftsSlice } from './drafts'
import { editionsSlice } from './editions'
import { offlineCacheSlice } from './offlineCache'
import { persistSlice } from './persistence'
import { preferencesSlice } from './preferences'
import { regionSlice } from './region'
import { runtimeSlice, storageWriteFailed } from './runtime'
import { isSessionChange, restoreSession, sessionExpired, sessionSlice, signedOut } from './session'

const OFFLINE_CACHE_WRITE_INTERVAL_MS = 500
// The development checks walk the whole state, and their timing warnings are noise on a busy CPU.
const CHECK_WARNING_THRESHOLD_MS = 2000

function createSessionListener(services) {
  const listener = createListenerMiddleware({ onError: services.crashReporter.reportError })
  listener.startListening({
    matcher: isSessionChange,
    effect: (_action, { dispatch }) => dispatch(api.util.resetApiState())
  })
  listener.startListening({
    matcher: isAnyOf(signedOut, sessionExpired),
    effect: () => services.keychain.deleteToken()
  })
  return listener.middleware
}

/** Creates the store, and resolves once phone storage and the keychain have been read. */
export async function createStore(services) {
  const writeFailHandler = () => store.dispatch(storageWriteFailed())
  const store = configureStore({
    reducer: {
      [api.reducerPath]: api.reducer,
      runtime: runtimeSlice.reducer,
      drafts: persistSlice(draftsSlice, { writeFailHandler }),
      editions: persistSlice(editionsSlice, { writeFailHandler }),
      preferences: persistSlice(preferencesSlice, { writeFailHandler }),
      region: persistSlice(regionSlice, { writeFailHandler }),
      session: persistSlice(sessionSlice, { writeFailHandler, whitelist: ['user'] }),
      offlineCache: persistSlice(offlineCacheSlice, {
        writeFailHandler,
        throttle: OFFLINE_CACHE_WRITE_INTERVAL_MS
      })
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: { warnAfter: CHECK_WARNING_THRESHOLD_MS },
        serializableCheck: {
          warnAfter: CHECK_WARNING_THRESHOLD_MS,
          ignoredActions: [FLUSH, PAUSE, PERSIST, PURGE, REGISTER, REHYDRATE]
        }
      })
        .prepend(createSessionListener(services))
        .concat(api.middleware)
  })

  await new Promise((resolve) => persistStore(store, null, resolve))
  await store.dispatch(restoreSession())
  return store
}
