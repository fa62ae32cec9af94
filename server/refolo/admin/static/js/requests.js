// Posts forms without leaving the page, so that a failure loses neither text nor chosen files.

const NETWORK_MESSAGE = 'The server can’t be reached. Check your connection and try again.'
const SERVER_MESSAGE = 'The server didn’t accept this. Nothing you typed is lost, so try again.'

/** Resolves to the finished XMLHttpRequest, whose `status` is 0 after a network failure. */
export function postForm(url, formData, onProgress = null) {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest()
    request.open('POST', url)
    request.setRequestHeader('X-Requested-With', 'XMLHttpRequest')
    request.upload.onprogress = onProgress
    request.onloadend = () => resolve(request)
    formData.set('csrf_token', document.querySelector('meta[name=csrf-token]').content)
    request.send(formData)
  })
}

/** Returns the page and the error message of a failed `request`, and adopts its CSRF token. */
export function readFailure(request) {
  const page = new DOMParser().parseFromString(request.responseText, 'text/html')
  const tokenElement = page.querySelector('meta[name=csrf-token]')
  if (tokenElement) document.querySelector('meta[name=csrf-token]').replaceWith(tokenElement)
  const fallbackMessage = request.status === 0 ? NETWORK_MESSAGE : SERVER_MESSAGE
  return { page, message: page.querySelector('[data-error]')?.textContent ?? fallbackMessage }
}
