import { useEffect, useState } from 'react'
import { Provider } from 'react-redux'

import { useServices } from '../services'
import { api } from './api'
import { createStore } from './createStore'
import { watchDevice } from './runtime'

/** Renders nothing, behind the splash screen, until the persisted state is loaded. */
export function StoreProvider({ children }) {
  const services = useServices()
  const [store, setStore] = useState(null)

  useEffect(() => {
    createStore(services).then(setStore)
  }, [services])

  useEffect(() => {
    if (!store) return undefined
    store.dispatch(api.endpoints.getRegion.initiate(undefined, { subscribe: false }))
    return watchDevice(store.dispatch)
  }, [store])

  return store && <Provider store={store}>{children}</Provider>
}
