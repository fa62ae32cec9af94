export const APP_LINK_PREFIX = 'refolo://'

// An allowed scheme, or a path on our server. The server's markdown.py applies the same rule.
const SAFE_URL_PATTERN = /^(https?:\/\/|refolo:\/\/|mailto:|tel:|\/(?!\/))/i

export const isSafeUrl = (url) => SAFE_URL_PATTERN.test(url)

export const toAbsoluteUrl = (url, publicUrl) => (url.startsWith('/') ? `${publicUrl}${url}` : url)
