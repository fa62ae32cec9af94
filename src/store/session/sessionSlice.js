import { createSlice, isAnyOf } from '@reduxjs/toolkit'

export const sessionSlice = createSlice({
  name: 'session',
  // Only `user` is persisted here. The token is stored in the keychain.
  initialState: { user: null, token: null, expiredUserId: null, signInRequestCount: 0 },
  reducers: {
    sessionStarted(state, { payload: { token, user } }) {
      state.token = token
      state.user = user
    },
    tokenRestored(state, { payload: token }) {
      state.token = token
    },
    userUpdated(state, { payload: user }) {
      if (state.user?.id === user.id) state.user = user
    },
    signedOut(state) {
      state.token = null
      state.user = null
    },
    sessionExpired(state) {
      state.expiredUserId = state.user?.id ?? null
      state.token = null
      state.user = null
      state.signInRequestCount += 1
    },
    signInRequested(state) {
      state.expiredUserId = null
      state.signInRequestCount += 1
    }
  },
  selectors: {
    selectUser: (state) => state.user,
    selectUserId: (state) => state.user?.id ?? null,
    selectToken: (state) => state.token,
    /** True when the user is signed in, has a display name and has accepted the terms. */
    selectIsMember: (state) => state.user?.isProfileComplete === true,
    /** The user whose 401 last opened sign-in, or null when an action opened it. */
    selectExpiredUserId: (state) => state.expiredUserId,
    selectSignInRequestCount: (state) => state.signInRequestCount
  }
})

export const {
  sessionStarted,
  tokenRestored,
  userUpdated,
  signedOut,
  sessionExpired,
  signInRequested
} = sessionSlice.actions
export const {
  selectUser,
  selectUserId,
  selectToken,
  selectIsMember,
  selectExpiredUserId,
  selectSignInRequestCount
} = sessionSlice.selectors

export const isSessionChange = isAnyOf(sessionStarted, signedOut, sessionExpired)
