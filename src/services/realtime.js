import { io } from 'socket.io-client'

const MIN_RECONNECTION_DELAY_MS = 1000
const MAX_RECONNECTION_DELAY_MS = 30_000
const REFUSAL_RETRY_DELAY_MS = 10_000
const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000

/**
 * Opens a socket that reconnects with exponential backoff until `close()`.
 * `request(event, payload)` resolves to the acknowledgement, and rejects on a timeout or a
 * disconnection.
 */
export function openConnection({ url, token, handlers }) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: MIN_RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS
  })
  let retryTimeoutId

  // Socket.IO does not reconnect by itself after the server refuses or closes the socket.
  function retryIfRefused() {
    if (socket.active) return
    retryTimeoutId = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS)
  }

  socket.on('connect', handlers.onConnect)
  socket.on('disconnect', () => {
    handlers.onDisconnect()
    retryIfRefused()
  })
  socket.on('connect_error', (error) => {
    if (error.data?.code === 'unauthorized') handlers.onUnauthorized()
    else retryIfRefused()
  })
  socket.on('message:new', handlers.onMessage)
  socket.on('message:error', handlers.onMessageError)

  return {
    isConnected: () => socket.connected,
    request: (event, payload) =>
      socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(event, payload),
    close() {
      socket.disconnect()
      clearTimeout(retryTimeoutId)
    }
  }
}
