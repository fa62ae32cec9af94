import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useServices } from '../../services'
import { registerPushToken, selectIsForeground, selectPreferences, selectRegion } from '../../store'

async function resolvePhoneStatus({ push, crashReporter }, readPermission) {
  try {
    const permission = await readPermission()
    if (permission !== 'granted') return permission
    return (await push.register()) ? 'ready' : 'unavailable'
  } catch (error) {
    crashReporter.reportError(error)
    return 'unavailable'
  }
}

/**
 * Tells whether a push notification would reach this phone. `status` is one of:
 * - `loading`
 * - `unavailable`: the server or the app has no transport
 * - `disabled`: the member turned notifications off in their preferences
 * - `undetermined`, `denied`: the system permission has not been granted
 * - `ready`
 *
 * `requestPush()` prompts for the permission if that can help, and resolves to the new status.
 */
export function usePushStatus() {
  const dispatch = useDispatch()
  const services = useServices()
  const isPushAvailable = useSelector((state) => selectRegion(state)?.isPushAvailable)
  const isEnabled = useSelector(selectPreferences).notificationsEnabled
  const isForeground = useSelector(selectIsForeground)
  const [phoneStatus, setPhoneStatus] = useState('loading')

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (isForeground) resolvePhoneStatus(services, services.push.getPermission).then(setPhoneStatus)
  }, [services, isForeground])

  async function requestPush() {
    if (!isPushAvailable) return 'unavailable'
    const nextStatus = await resolvePhoneStatus(services, services.push.requestPermission)
    setPhoneStatus(nextStatus)
    if (nextStatus === 'ready') dispatch(registerPushToken())
    return nextStatus
  }

  if (!isPushAvailable) return { status: 'unavailable', requestPush }
  return { status: isEnabled ? phoneStatus : 'disabled', requestPush }
}
