import AsyncStorage from '@react-native-async-storage/async-storage'

const SESSION_KEY = 'fake-keychain'
const SIGNED_OUT_KEY = 'fake-keychain-signed-out'

export const readToken = () => AsyncStorage.getItem(SESSION_KEY)
export const writeToken = (token) => AsyncStorage.setItem(SESSION_KEY, token)
export const deleteToken = () => AsyncStorage.removeItem(SESSION_KEY)

export const readSignedOutToken = () => AsyncStorage.getItem(SIGNED_OUT_KEY)
export const writeSignedOutToken = (token) => AsyncStorage.setItem(SIGNED_OUT_KEY, token)
export const deleteSignedOutToken = () => AsyncStorage.removeItem(SIGNED_OUT_KEY)
