import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword
} from 'react-native-keychain'

const SESSION_SERVICE = 'app.refolo.session'
// Holds a token between sign-out and its revocation on the server.
const SIGNED_OUT_SERVICE = 'app.refolo.signed-out-session'

async function readEntry(service) {
  const credentials = await getGenericPassword({ service })
  return credentials ? credentials.password : null
}

async function writeEntry(service, token) {
  const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
  await setGenericPassword('session', token, { service, accessible })
}

async function deleteEntry(service) {
  await resetGenericPassword({ service })
}

export const readToken = () => readEntry(SESSION_SERVICE)
export const writeToken = (token) => writeEntry(SESSION_SERVICE, token)
export const deleteToken = () => deleteEntry(SESSION_SERVICE)

export const readSignedOutToken = () => readEntry(SIGNED_OUT_SERVICE)
export const writeSignedOutToken = (token) => writeEntry(SIGNED_OUT_SERVICE, token)
export const deleteSignedOutToken = () => deleteEntry(SIGNED_OUT_SERVICE)
