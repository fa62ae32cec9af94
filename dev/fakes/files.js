// Keeps downloads in the browser's Cache Storage, so that they survive a reload.
const URI_PREFIX = '/downloads/'

const openCache = () => caches.open('fake-files')

export const getFileUri = (fileName) => `${URI_PREFIX}${fileName}`

export async function deleteFile(fileName) {
  const cache = await openCache()
  await cache.delete(getFileUri(fileName))
}

export async function listFiles() {
  const cache = await openCache()
  const describeFile = async (request) => ({
    fileName: request.url.split(URI_PREFIX)[1],
    byteCount: (await (await cache.match(request)).blob()).size
  })
  return Promise.all((await cache.keys()).map(describeFile))
}

export async function downloadFile({ url, fileName, signal, onProgress }) {
  const response = await fetch(url, { signal, cache: 'no-store' })
  if (response.status !== 200) throw new Error(`GET ${url} answered ${response.status}.`)

  const chunks = []
  let receivedByteCount = 0
  for await (const chunk of response.body) {
    chunks.push(chunk)
    receivedByteCount += chunk.length
    onProgress(receivedByteCount)
  }
  const cache = await openCache()
  await cache.put(getFileUri(fileName), new Response(new Blob(chunks)))
}
