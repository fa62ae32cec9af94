// Downloaded files, kept in a subdirectory of the cache that the OS may clear at any time.
import ReactNativeBlobUtil from 'react-native-blob-util'

const { fs } = ReactNativeBlobUtil

// The library sets no read timeout for a download to a file on Android.
const STALL_TIMEOUT_MS = 30_000

const getDirectory = () => `${fs.dirs.CacheDir}/downloads`
const getPath = (fileName) => `${getDirectory()}/${fileName}`

export const getFileUri = (fileName) => `file://${getPath(fileName)}`

export const deleteFile = (fileName) => fs.unlink(getPath(fileName))

/** Resolves to `[{ fileName, byteCount }]`. */
export async function listFiles() {
  if (!(await fs.exists(getDirectory()))) return []
  const entries = await fs.lstat(getDirectory())
  return entries.map((entry) => ({ fileName: entry.filename, byteCount: Number(entry.size) }))
}

/**
 * Writes the response to `fileName` and calls `onProgress(receivedByteCount)`. Rejects on a network
 * error, a stalled transfer, a status other than 200 or an aborted `signal`, and may then leave a
 * partial file.
 */
export async function downloadFile({ url, fileName, signal, onProgress }) {
  if (signal.aborted) throw new Error(`The download of ${url} was aborted before it started.`)
  const task = ReactNativeBlobUtil.config({ path: getPath(fileName) }).fetch('GET', url)
  const cancelTask = () => task.cancel()
  let stallTimeoutId = setTimeout(cancelTask, STALL_TIMEOUT_MS)
  task.progress((receivedByteCount) => {
    clearTimeout(stallTimeoutId)
    stallTimeoutId = setTimeout(cancelTask, STALL_TIMEOUT_MS)
    onProgress(receivedByteCount)
  })
  signal.addEventListener('abort', cancelTask)

  const { status } = (await task.finally(() => clearTimeout(stallTimeoutId))).info()
  if (status !== 200) throw new Error(`GET ${url} answered ${status}.`)
}
