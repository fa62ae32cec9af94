// A slow upload may take minutes, so only a pause in its progress counts as a timeout.
const STALL_TIMEOUT_MS = 30_000

/**
 * Posts `formData` with XMLHttpRequest, since fetch reports no upload progress. Resolves to
 * `{ data }` or `{ error }` in RTK Query's format; `onProgress` receives a fraction from 0 to 1.
 */
export function postFormData({ url, token, formData, onProgress, signal }) {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest()
    let stallTimeoutId

    function resolveResult(result) {
      clearTimeout(stallTimeoutId)
      resolve(result)
    }

    function restartStallTimeout() {
      clearTimeout(stallTimeoutId)
      stallTimeoutId = setTimeout(() => {
        resolveResult({ error: { status: 'TIMEOUT_ERROR' } })
        request.abort()
      }, STALL_TIMEOUT_MS)
    }

    request.upload.onprogress = ({ loaded, total }) => {
      restartStallTimeout()
      if (total > 0) onProgress(loaded / total)
    }
    request.onload = () => {
      const { status, response: data } = request
      resolveResult(status < 300 && data ? { data } : { error: { status, data } })
    }
    request.onerror = request.onabort = () => resolveResult({ error: { status: 'FETCH_ERROR' } })
    signal.addEventListener('abort', () => request.abort())

    request.open('POST', url)
    request.responseType = 'json'
    request.setRequestHeader('Authorization', `Bearer ${token}`)
    restartStallTimeout()
    request.send(formData)
  })
}
