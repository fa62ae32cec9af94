import { preferencesChanged, preferencesUploaded } from '../../preferences'
import { selectToken, selectUserId, signedOut, userUpdated } from '../../session'
import { api } from '../generated/endpoints'

const applyUser = (user) => (dispatch, getState) => {
  // A response can arrive after its user has signed out.
  if (user && user.id === selectUserId(getState())) dispatch(userUpdated(user))
}

const settleQuery = (queryFulfilled) => queryFulfilled.catch((failure) => failure)

export const accountsApi = api
  .enhanceEndpoints({
    endpoints: {
      getMe: {
        async onQueryStarted(_args, { dispatch, queryFulfilled }) {
          const { data: user } = await settleQuery(queryFulfilled)
          dispatch(applyUser(user))
        }
      },
      updateMe: {
        invalidatesTags: (user) => (user ? ['account'] : []),
        async onQueryStarted({ profileInput }, { dispatch, queryFulfilled }) {
          const { data: user, error } = await settleQuery(queryFulfilled)
          if (user) dispatch(preferencesUploaded(profileInput))
          dispatch(applyUser(user))
          if (error?.data?.code === 'unknown_spot') {
            dispatch(preferencesChanged({ homeSpotId: null }))
          }
        }
      }
    }
  })
  .injectEndpoints({
    endpoints: (build) => ({
      // `deleteSession` for a token that is no longer the current one.
      revokeToken: build.mutation({
        query: (token) => ({
          url: '/auth/session',
          method: 'DELETE',
          headers: { Authorization: `Bearer ${token}` },
          validateStatus: (response) => response.ok || response.status === 401
        })
      })
    })
  })

/** Signs out at once, offline too. The token stays in the keychain until it has been revoked. */
export const signOut = () => async (dispatch, getState, services) => {
  await services.keychain
    .writeSignedOutToken(selectToken(getState()))
    .catch(services.crashReporter.reportError)
  dispatch(signedOut())
}

export const revokeSignedOutToken = () => async (dispatch, _getState, services) => {
  const { keychain, crashReporter } = services
  const token = await keychain.readSignedOutToken().catch(crashReporter.reportError)
  if (!token) return
  const { error } = await dispatch(api.endpoints.revokeToken.initiate(token, { track: false }))
  if (!error) await keychain.deleteSignedOutToken().catch(crashReporter.reportError)
}
