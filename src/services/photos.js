import ImageResizer from '@bam.tech/react-native-image-resizer'
import { Platform } from 'react-native'
import { launchCamera, launchImageLibrary } from 'react-native-image-picker'
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions'

const MAX_EDGE_PIXELS = 1600
const JPEG_QUALITY = 80
const FAILURE_BY_ERROR_CODE = { permission: 'denied', camera_unavailable: 'unavailable' }

/**
 * @typedef {object} PickResult
 * @property {string[]} uris Local JPEG files of at most 1600 pixels. Empty after a cancellation.
 * @property {'denied' | 'unavailable' | 'unreadable'} [failure]
 */

async function compressPhoto({ uri }) {
  const resizedImage = await ImageResizer.createResizedImage(
    uri,
    MAX_EDGE_PIXELS,
    MAX_EDGE_PIXELS,
    'JPEG',
    JPEG_QUALITY,
    0, // rotation
    null, // outputPath: the cache directory
    false, // keepMeta
    { mode: 'contain', onlyScaleDown: true }
  )
  return resizedImage.uri
}

/** Compresses one photo at a time, because each one is decoded whole into memory. */
async function compressPickedPhotos({ assets = [], errorCode }) {
  if (errorCode) return { uris: [], failure: FAILURE_BY_ERROR_CODE[errorCode] ?? 'unreadable' }
  const result = { uris: [] }
  for (const asset of assets) {
    try {
      result.uris.push(await compressPhoto(asset))
    } catch {
      result.failure = 'unreadable'
    }
  }
  return result
}

/** @returns {Promise<PickResult>} */
export async function takePhoto() {
  // The picker does not report a denied camera permission on either platform.
  const status = await request(
    Platform.select({ ios: PERMISSIONS.IOS.CAMERA, android: PERMISSIONS.ANDROID.CAMERA })
  )
  if (status === RESULTS.UNAVAILABLE) return { uris: [], failure: 'unavailable' }
  if (status !== RESULTS.GRANTED) return { uris: [], failure: 'denied' }
  return compressPickedPhotos(await launchCamera({ mediaType: 'photo' }))
}

/**
 * Opens the system photo picker, which needs no permission.
 * @returns {Promise<PickResult>}
 */
export async function pickPhotos(maxCount) {
  return compressPickedPhotos(
    await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount })
  )
}

/** Resolves to the value that FormData sends as the file at `uri`. */
export async function createFormPart(uri) {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' }
}
