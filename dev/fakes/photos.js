const MAX_EDGE_PIXELS = 1600
const JPEG_QUALITY = 0.8

let isPermissionGranted = true

export function setPermissionGranted(isGranted) {
  isPermissionGranted = isGranted
}

function chooseFiles(maxCount) {
  const input = document.createElement('input')
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1, hidden: true })
  document.body.append(input)
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove()
      resolve([...input.files])
    }
    input.click()
  })
}

/** Resolves to a data URL, which survives a reload as a cached file survives a restart. */
async function compressPhoto(file) {
  const bitmap = await createImageBitmap(file)
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height))
  const canvas = document.createElement('canvas')
  canvas.width = Math.ceil(bitmap.width * scale)
  canvas.height = Math.ceil(bitmap.height * scale)
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height)
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY)
}

export async function pickPhotos(maxCount) {
  if (!isPermissionGranted) return { uris: [], failure: 'denied' }
  const files = await chooseFiles(maxCount)
  const results = await Promise.allSettled(files.map(compressPhoto))
  const uris = results.flatMap((result) => result.value ?? [])
  return { uris, failure: uris.length < files.length ? 'unreadable' : undefined }
}

export const takePhoto = () => pickPhotos(1)

export async function createFormPart(uri) {
  const response = await fetch(uri)
  return response.blob()
}
