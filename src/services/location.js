import { Platform } from 'react-native'
import Geolocation from 'react-native-geolocation-service'
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions'

// Centring a map of the whole region needs no precise position.
const POSITION_OPTIONS = {
  accuracy: { android: 'balanced', ios: 'hundredMeters' },
  timeout: 15_000,
  maximumAge: 60_000
}

function requestPermission() {
  return request(
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
      : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION
  )
}

/**
 * Asks for permission if needed. Resolves to `{ status: 'found', coordinate }`, or to a status of
 * 'denied' or 'unavailable'.
 */
export async function getCurrentLocation() {
  const permission = await requestPermission()
  if (permission === RESULTS.UNAVAILABLE) return { status: 'unavailable' }
  if (permission !== RESULTS.GRANTED) return { status: 'denied' }

  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) =>
        resolve({ status: 'found', coordinate: { latitude, longitude } }),
      () => resolve({ status: 'unavailable' }),
      POSITION_OPTIONS
    )
  })
}
