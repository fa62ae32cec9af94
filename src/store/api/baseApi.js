import { createApi, fetchBaseQuery } from '@reduxjs/toolkit/query/react'

import { regionReceived, selectRegion } from '../region'
import { selectToken, sessionExpired } from '../session'

const REQUEST_TIMEOUT_MS = 15_000

function sendRequest(request, queryApi, token) {
  const fetchFromServer = fetchBaseQuery({
    baseUrl: queryApi.extra.config.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {}
  })
  return fetchFromServer(request, queryApi, {})
}

async function queryServer(request, queryApi) {
  const { dispatch, getState, endpoint } = queryApi

  // Times cannot be displayed without the region's zone, so the first launch fetches it first.
  if (endpoint !== 'getRegion' && !selectRegion(getState())) {
    const { error } = await dispatch(
      baseApi.endpoints.getRegion.initiate(undefined, { subscribe: false })
    )
    if (error) return { error }
  }

  const token = selectToken(getState())
  const result = await sendRequest(request, queryApi, token)
  if (endpoint === 'getRegion' && result.data) dispatch(regionReceived(result.data))
  // A late 401 for a previous token must not end the current session.
  if (result.error?.status === 401 && token && token === selectToken(getState())) {
    dispatch(sessionExpired())
  }
  return result
}

export const baseApi = createApi({ baseQuery: queryServer, endpoints: () => ({}) })
