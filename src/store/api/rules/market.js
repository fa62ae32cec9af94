import { shallowEqual } from 'react-redux'

import { getOfflineKey, OFFLINE_POLICY, responseSaved } from '../../offlineCache'
import { createPagedEndpoint } from '../createPagedEndpoint'
import { api } from '../generated/endpoints'

/** Shows the ad that a mutation answered without waiting for the refetch. */
async function showUpdatedAd({ adId }, { dispatch, queryFulfilled }) {
  const [result] = await Promise.allSettled([queryFulfilled])
  if (result.status === 'rejected') return
  dispatch(api.util.updateQueryData('getAd', { adId }, () => result.value.data))
}

export const marketApi = api
  .enhanceEndpoints({
    endpoints: {
      updateAd: { onQueryStarted: showUpdatedAd },
      renewAd: { onQueryStarted: showUpdatedAd }
    }
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAdPages: createPagedEndpoint(build, {
        getRequest: (params) => ({ url: '/ads', params }),
        providesTags: ['market']
      }),
      listMyAdPages: createPagedEndpoint(build, {
        getRequest: () => ({ url: '/me/ads' }),
        providesTags: ['market']
      })
    })
  })

/** Saves an ad that is already at hand, so that its screen opens at once and offline. */
export function cacheAd(ad, savedAt) {
  const key = getOfflineKey(api.endpoints.getAd, { adId: ad.id })
  return responseSaved({ key, data: ad, policy: OFFLINE_POLICY.private, savedAt })
}

/**
 * Updates the ad `adId`, or creates one. Resolves to the saved ad, and rejects with an RTK Query
 * error. Without `isPublishing`, a new ad is a draft and an existing ad keeps its status.
 */
export const saveAd =
  ({ adId, content, isPublishing, idempotencyKey }) =>
  async (dispatch) => {
    const callEndpoint = (endpoint, args) =>
      dispatch(endpoint.initiate(args, { track: false })).unwrap()
    const changes = isPublishing ? { ...content, status: 'active' } : content
    const updateAd = (id) =>
      callEndpoint(api.endpoints.updateAd, { adId: id, adUpdateInput: changes })
    if (adId) return updateAd(adId)

    const adInput = { status: 'draft', ...changes, idempotencyKey }
    const ad = await callEndpoint(api.endpoints.createAd, { adInput })
    // After a lost response, the server answers the ad of the first attempt, without later edits.
    const isCurrent = Object.keys(changes).every((name) => shallowEqual(ad[name], changes[name]))
    return isCurrent ? ad : updateAd(ad.id)
  }
