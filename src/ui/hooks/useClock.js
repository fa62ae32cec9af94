import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

const TICK_INTERVAL_MS = 10_000

const listeners = new Set()
let lastTickTime = Date.now()
let stopTicking = null

function notifyListeners() {
  lastTickTime = Date.now()
  listeners.forEach((listener) => listener())
}

function startTicking() {
  const intervalId = setInterval(notifyListeners, TICK_INTERVAL_MS)
  const appStateSubscription = AppState.addEventListener('change', notifyListeners)
  return () => {
    clearInterval(intervalId)
    appStateSubscription.remove()
  }
}

function subscribeToClock(listener) {
  if (listeners.size === 0) stopTicking = startTicking()
  listeners.add(listener)
  return () => {
    listeners.delete(listener)
    if (listeners.size === 0) stopTicking()
  }
}

function getTickTime() {
  // Timers do not run while nothing is subscribed or the app is suspended.
  if (Math.abs(Date.now() - lastTickTime) > TICK_INTERVAL_MS) lastTickTime = Date.now()
  return lastTickTime
}

/**
 * Returns the running time in epoch milliseconds. With `selectValue`, returns the primitive that
 * it derives from the time, and re-renders only when that changes.
 */
export function useClock(selectValue = (now) => now) {
  return useSyncExternalStore(subscribeToClock, () => selectValue(getTickTime()))
}
