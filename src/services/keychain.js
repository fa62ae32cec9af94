import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword
} from 'react-native-keychain'

const ENTRY = { service: 'app.refolo.session' }

export async function readToken() {
  const credentials = await getGenericPassword(ENTRY)
  return credentials ? credentials.password : null
}

export async function writeToken(token) {
  const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
  await setGenericPassword('session', token, { ...ENTRY, accessible })
}

export async function deleteToken() {
  await resetGenericPassword(ENTRY)
}
