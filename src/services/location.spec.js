import { Platform } from 'react-native'
import Geolocation from 'react-native-geolocation-service'
import { request } from 'react-native-permissions'

import { getCurrentLocation } from './location'

jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }))
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    ANDROID: { ACCESS_COARSE_LOCATION: 'android.permission.ACCESS_COARSE_LOCATION' },
    IOS: { LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE' }
  },
  RESULTS: { GRANTED: 'granted', UNAVAILABLE: 'unavailable' },
  request: jest.fn()
}))

beforeEach(() => Geolocation.getCurrentPosition.mockReset())

it('resolves to the coordinate once permission is granted', async () => {
  request.mockResolvedValue('granted')
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: 38.1, longitude: 15.6, accuracy: 90 } })
  )

  expect(await getCurrentLocation()).toEqual({
    status: 'found',
    coordinate: { latitude: 38.1, longitude: 15.6 }
  })
})

it.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable']
])('maps the permission result %s to %s without reading a position', async (result, status) => {
  request.mockResolvedValue(result)

  expect(await getCurrentLocation()).toEqual({ status })
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled()
})

it('reports a timeout as unavailable', async () => {
  request.mockResolvedValue('granted')
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3, message: 'Location request timed out.' })
  )

  expect(await getCurrentLocation()).toEqual({ status: 'unavailable' })
})

it('asks Android for the approximate location only', async () => {
  const platformProperty = jest.replaceProperty(Platform, 'OS', 'android')
  request.mockResolvedValue('denied')

  await getCurrentLocation()

  platformProperty.restore()
  expect(request).toHaveBeenLastCalledWith('android.permission.ACCESS_COARSE_LOCATION')
})
