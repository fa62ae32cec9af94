import { useEffect } from 'react'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import {
  api,
  revokeSignedOutToken,
  selectIsForeground,
  selectIsOnline,
  selectUnsyncedPreferences,
  selectUserId
} from '../../store'

const RETRY_DELAY_MS = 15_000

/** Uploads changed preferences one request at a time, and retries after a failure. */
function usePreferenceUpload(isEnabled) {
  const changes = useSelector(selectUnsyncedPreferences, shallowEqual)
  const [updateMe, { isLoading, isError }] = api.endpoints.updateMe.useMutation()

  useEffect(() => {
    if (!isEnabled || !changes || isLoading) return undefined
    const delayMs = isError ? RETRY_DELAY_MS : 0
    const timeoutId = setTimeout(() => updateMe({ profileInput: changes }), delayMs)
    return () => clearTimeout(timeoutId)
  }, [isEnabled, changes, isLoading, isError, updateMe])
}

/** Keeps the phone and the account in step while the app is in the foreground and online. */
export function AccountSync() {
  const dispatch = useDispatch()
  const userId = useSelector(selectUserId)
  const canConnect = useSelector((state) => selectIsOnline(state) && selectIsForeground(state))
  const canSync = canConnect && userId !== null

  api.endpoints.getMe.useQuery(undefined, { skip: !canSync, refetchOnMountOrArgChange: true })
  usePreferenceUpload(canSync)

  useEffect(() => {
    if (canConnect) dispatch(revokeSignedOutToken())
  }, [canConnect, userId, dispatch])

  return null
}
