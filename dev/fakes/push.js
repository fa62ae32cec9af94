import { nanoid } from '@reduxjs/toolkit'

const token = `fake-push-token-${nanoid()}`
const messageHandlers = new Set()
let permission = 'undetermined'

export async function getPermission() {
  return permission
}

/** The simulated user accepts the prompt, unless `setPermission('denied')` was called. */
export async function requestPermission() {
  if (permission === 'undetermined') permission = 'granted'
  return permission
}

export async function register() {
  return permission === 'denied' ? null : token
}

export function onMessage(handler) {
  messageHandlers.add(handler)
  return () => messageHandlers.delete(handler)
}

/** For tests: sets the permission to 'granted', 'undetermined' or 'denied'. */
export function setPermission(nextPermission) {
  permission = nextPermission
}

/** For tests: simulates a tap on `message`, or its arrival in the open app with `isForeground`. */
export function triggerMessage(message) {
  messageHandlers.forEach((handler) => handler(message))
}
