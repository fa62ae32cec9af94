import { createContext, useContext } from 'react'

export const ConnectionContext = createContext(null)

/** Returns the connection of the `realtime` service while it is connected, and else null. */
export const useConnection = () => useContext(ConnectionContext)
