// No push transport is wired, so there is no token and no message. docs/alerts.md describes how
// to implement `register` and `onMessage`.
import { checkNotifications, requestNotifications, RESULTS } from 'react-native-permissions'

/** @typedef {'granted' | 'undetermined' | 'denied'} PushPermission */

/**
 * @typedef {object} PushMessage
 * @property {string} title
 * @property {string} body
 * @property {string} url A refolo:// link.
 * @property {boolean} [isForeground] True when it arrived in the open app instead of being tapped.
 */

// On Android only a request reveals that the permission is blocked; a check never does.
let wasRequestRefused = false

/** @returns {Promise<PushPermission>} */
export async function getPermission() {
  const { status } = await checkNotifications()
  if (status === RESULTS.GRANTED) return 'granted'
  // The library's DENIED means that the permission can still be requested.
  return status === RESULTS.DENIED && !wasRequestRefused ? 'undetermined' : 'denied'
}

/** @returns {Promise<PushPermission>} */
export async function requestPermission() {
  const { status } = await requestNotifications(['alert', 'sound'])
  wasRequestRefused = status !== RESULTS.GRANTED
  return wasRequestRefused ? 'denied' : 'granted'
}

/** Resolves to this phone's push token, or to null without a transport. It never prompts. */
export async function register() {
  return null
}

/**
 * Calls `handler` with each message, and returns the unsubscribe function.
 * @type {(handler: (message: PushMessage) => void) => () => void}
 */
export const onMessage = () => () => {}
