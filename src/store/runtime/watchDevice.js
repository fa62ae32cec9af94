import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'

import { connectionChanged, foregroundChanged } from './runtimeSlice'

/** Mirrors connectivity and foreground state into the store. Returns the unsubscribe function. */
export function watchDevice(dispatch) {
  // NetInfo's reachability probe would call a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
    dispatch(connectionChanged(isConnected !== false))
  })
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    dispatch(foregroundChanged(appState !== 'background'))
  })
  return () => {
    removeNetworkListener()
    appStateSubscription.remove()
  }
}
