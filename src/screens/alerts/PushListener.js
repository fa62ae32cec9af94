import { StackActions } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { useServices } from '../../services'
import {
  api,
  registerPushToken,
  selectIsForeground,
  selectIsOnline,
  selectUserId
} from '../../store'
import { useFeedback } from '../../ui'

const LINK_PATTERN = /^refolo:\/\/(spots|threads)\/([^/?#]+)$/
const ROUTE_BY_COLLECTION = {
  spots: { name: 'Spot', paramName: 'spotId' },
  threads: { name: 'Conversation', paramName: 'threadId' }
}

function parseLink(url) {
  const match = LINK_PATTERN.exec(url)
  return match && { ...ROUTE_BY_COLLECTION[match[1]], id: match[2] }
}

/** Keeps this phone's token assigned to the signed-in member, and opens tapped notifications. */
export function PushListener({ navigationRef }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { push } = useServices()
  const { showMessage } = useFeedback()
  const userId = useSelector(selectUserId)
  const isActive = useSelector((state) => selectIsForeground(state) && selectIsOnline(state))

  // Registering on every activation also retries a failure and picks up a rotated token.
  useEffect(() => {
    if (userId && isActive) dispatch(registerPushToken())
  }, [dispatch, userId, isActive])

  const handleMessage = useEffectEvent(({ title, body, url, isForeground }) => {
    const target = parseLink(url)
    if (!target) return
    dispatch(api.util.invalidateTags(['alerts', 'alertNotifications']))

    const { name, paramName, id } = target
    const currentRoute = navigationRef.getCurrentRoute()
    if (currentRoute.name === name && currentRoute.params[paramName] === id) return

    const openTarget = () => navigationRef.dispatch(StackActions.push(name, { [paramName]: id }))
    if (isForeground) {
      showMessage(`${title}\n${body}`, { label: t('alerts.push.open'), onPress: openTarget })
    } else {
      openTarget()
    }
  })
  useEffect(() => push.onMessage((message) => handleMessage(message)), [push])

  return null
}
