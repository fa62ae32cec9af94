/**
 * An in-memory `realtime` service for Jest. It stays disconnected until `connect()`.
 * `responders` maps an event name to a function that returns its acknowledgement.
 */
export function createRealtime(responders = {}) {
  let isConnected = false

  const realtime = {
    responders,
    requests: [],
    /** The argument of `openConnection`, or null while no connection is open. */
    options: null,

    openConnection(options) {
      realtime.options = options
      return {
        isConnected: () => isConnected,
        async request(event, payload) {
          realtime.requests.push({ event, payload })
          return realtime.responders[event](payload)
        },
        close() {
          if (isConnected) realtime.disconnect()
          realtime.options = null
        }
      }
    },
    connect() {
      isConnected = true
      realtime.options.handlers.onConnect()
    },
    disconnect() {
      isConnected = false
      realtime.options.handlers.onDisconnect()
    }
  }
  return realtime
}
