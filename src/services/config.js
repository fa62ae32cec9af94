import Config from 'react-native-config'

export const apiUrl = Config.API_URL
