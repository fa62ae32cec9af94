import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useServices } from '../../services'
import {
  addMessageToHistory,
  refreshThreads,
  selectIsForeground,
  selectIsMember,
  selectIsOnline,
  selectToken,
  sessionExpired
} from '../../store'
import { ConnectionContext } from './ConnectionContext'
import { markOutgoingMessageFailed, sendPendingMessages } from './outbox'

function selectSocketToken(state) {
  const canConnect = selectIsMember(state) && selectIsForeground(state) && selectIsOnline(state)
  return canConnect ? selectToken(state) : null
}

/** Holds the app's one socket while a member is signed in and the app is in the foreground. */
export function MessagingProvider({ children }) {
  const { config, realtime } = useServices()
  const dispatch = useDispatch()
  const token = useSelector(selectSocketToken)
  const [activeConnection, setActiveConnection] = useState(null)

  useEffect(() => {
    if (!token) return undefined
    const connection = realtime.openConnection({
      url: config.apiUrl,
      token,
      handlers: {
        onConnect() {
          setActiveConnection(connection)
          dispatch(refreshThreads())
          dispatch(sendPendingMessages(connection))
        },
        onDisconnect: () => setActiveConnection(null),
        onUnauthorized: () => dispatch(sessionExpired()),
        onMessage(message) {
          dispatch(addMessageToHistory(message))
          dispatch(refreshThreads())
        },
        onMessageError({ idempotencyKey, code }) {
          dispatch(markOutgoingMessageFailed(idempotencyKey, code))
          dispatch(refreshThreads())
        }
      }
    })
    return () => connection.close()
  }, [config, realtime, dispatch, token])

  return <ConnectionContext value={activeConnection}>{children}</ConnectionContext>
}
