import { createListingCache } from '../createListingCache'
import { createOrUpdateListing } from '../createOrUpdateListing'
import { createPagedEndpoint } from '../createPagedEndpoint'
import { api } from '../generated/endpoints'

const { cacheListing, showUpdatedListing } = createListingCache('getAd', 'adId')

export const cacheAd = cacheListing

export const marketApi = api
  .enhanceEndpoints({
    endpoints: {
      updateAd: { onQueryStarted: showUpdatedListing },
      renewAd: { onQueryStarted: showUpdatedListing }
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

/**
 * Updates the ad `adId`, or creates one. Resolves to the saved ad, and rejects with an RTK Query
 * error. Without `isPublishing`, a new ad is a draft and an existing ad keeps its status.
 */
export const saveAd =
  ({ adId, content, isPublishing, idempotencyKey }) =>
  async (dispatch) => {
    const { createAd, updateAd } = api.endpoints
    const changes = isPublishing ? { ...content, status: 'active' } : content
    const adInput = { status: 'draft', ...changes, idempotencyKey }
    const ad = await createOrUpdateListing({
      id: adId,
      changes,
      createListing: () => dispatch(createAd.initiate({ adInput }, { track: false })),
      updateListing: (id) =>
        dispatch(updateAd.initiate({ adId: id, adUpdateInput: changes }, { track: false }))
    })
    dispatch(cacheAd(ad, Date.now()))
    return ad
  }
