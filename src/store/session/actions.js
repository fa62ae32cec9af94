import { selectUser, sessionStarted, signedOut, tokenRestored } from './sessionSlice'

/** Joins the persisted user with the keychain's token. Either one alone is discarded. */
export const restoreSession = () => async (dispatch, getState, services) => {
  const token = await services.keychain.readToken().catch(services.crashReporter.reportError)
  const user = selectUser(getState())
  if (token && user) dispatch(tokenRestored(token))
  else if (token || user) dispatch(signedOut())
}

export const startSession = (session) => async (dispatch, _getState, services) => {
  await services.keychain.writeToken(session.token)
  dispatch(sessionStarted(session))
}
