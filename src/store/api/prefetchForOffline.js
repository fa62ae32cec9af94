import { getOfflineKey, responseSaved } from '../offlineCache'

/** Fetches a response that no screen shows yet and saves it. A failure keeps the previous copy. */
export const prefetchForOffline = (endpoint, queryArgs, policy) => async (dispatch) => {
  const { data, isSuccess, fulfilledTimeStamp } = await dispatch(
    endpoint.initiate(queryArgs, { subscribe: false, forceRefetch: true })
  )
  if (!isSuccess) return
  const key = getOfflineKey(endpoint, queryArgs)
  dispatch(responseSaved({ key, data, policy, savedAt: fulfilledTimeStamp }))
}
