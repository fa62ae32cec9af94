import AsyncStorage from '@react-native-async-storage/async-storage'

const STORAGE_KEY = 'fake-keychain'

export const readToken = () => AsyncStorage.getItem(STORAGE_KEY)

export const writeToken = (token) => AsyncStorage.setItem(STORAGE_KEY, token)

export const deleteToken = () => AsyncStorage.removeItem(STORAGE_KEY)
