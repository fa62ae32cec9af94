import { getOfflineKey, OFFLINE_POLICY, responseSaved } from '../offlineCache'
import { api } from './generated/endpoints'

/** Updates the cached result of `endpointName`, the query for one listing by its `idName`. */
export function createListingCache(endpointName, idName) {
  return {
    /** Saves a listing that is already loaded, so that its screen opens at once and offline. */
    cacheListing(listing, savedAt) {
      const key = getOfflineKey(api.endpoints[endpointName], { [idName]: listing.id })
      return responseSaved({ key, data: listing, policy: OFFLINE_POLICY.private, savedAt })
    },
    /** An `onQueryStarted` that shows a mutation's response without waiting for the refetch. */
    async showUpdatedListing(_args, { dispatch, queryFulfilled }) {
      const { data: listing } = await queryFulfilled.catch(() => ({}))
      if (!listing) return
      dispatch(api.util.updateQueryData(endpointName, { [idName]: listing.id }, () => listing))
    }
  }
}
