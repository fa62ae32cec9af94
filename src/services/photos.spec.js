import ImageResizer from '@bam.tech/react-native-image-resizer'
import { launchCamera, launchImageLibrary } from 'react-native-image-picker'
import { request, RESULTS } from 'react-native-permissions'

import { pickPhotos, takePhoto } from './photos'

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }))
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn()
}))
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'))

const PICKED_ASSETS = [{ uri: 'file:///first.heic' }, { uri: 'file:///second.png' }]

beforeEach(() => {
  jest.clearAllMocks()
  request.mockResolvedValue(RESULTS.GRANTED)
  ImageResizer.createResizedImage.mockImplementation(async (uri) => ({ uri: `${uri}.jpg` }))
})

it('returns the compressed copies of the picked photos', async () => {
  launchImageLibrary.mockResolvedValue({ assets: PICKED_ASSETS })

  expect(await pickPhotos(4)).toEqual({
    uris: ['file:///first.heic.jpg', 'file:///second.png.jpg']
  })
})

it('compresses a camera photo to a JPEG of at most 1600 pixels', async () => {
  launchCamera.mockResolvedValue({ assets: [PICKED_ASSETS[0]] })

  await takePhoto()

  const resizeArguments = ImageResizer.createResizedImage.mock.lastCall
  expect(resizeArguments.slice(1, 4)).toEqual([1600, 1600, 'JPEG'])
  expect(resizeArguments.at(-1)).toEqual({ mode: 'contain', onlyScaleDown: true })
})

it('returns no photo and no failure after a cancellation', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true })

  expect(await pickPhotos(1)).toEqual({ uris: [] })
})

it('keeps the other photos when one cannot be read', async () => {
  launchImageLibrary.mockResolvedValue({ assets: PICKED_ASSETS })
  ImageResizer.createResizedImage.mockRejectedValueOnce(new Error('Unable to load source image'))

  expect(await pickPhotos(2)).toEqual({ uris: ['file:///second.png.jpg'], failure: 'unreadable' })
})

it.each([
  [RESULTS.DENIED, 'denied'],
  [RESULTS.BLOCKED, 'denied'],
  [RESULTS.UNAVAILABLE, 'unavailable']
])('reports the camera permission %s as %s', async (status, failure) => {
  request.mockResolvedValue(status)

  expect(await takePhoto()).toEqual({ uris: [], failure })
  expect(launchCamera).not.toHaveBeenCalled()
})

it.each([
  ['permission', 'denied'],
  ['camera_unavailable', 'unavailable'],
  ['others', 'unreadable']
])('reports the picker error %s as %s', async (errorCode, failure) => {
  launchCamera.mockResolvedValue({ errorCode })

  expect(await takePhoto()).toEqual({ uris: [], failure })
})
