import { shallowEqual } from 'react-redux'

/**
 * Updates the listing `id`, or creates one without it, and resolves to the saved listing.
 * `createListing()` and `updateListing(id)` return the RTK Query requests that send `changes`.
 */
export async function createOrUpdateListing({ id, changes, createListing, updateListing }) {
  if (id) return updateListing(id).unwrap()

  const listing = await createListing().unwrap()
  // After a lost response, the server answers with the first attempt, without later edits.
  const isCurrent = Object.keys(changes).every((name) => shallowEqual(listing[name], changes[name]))
  return isCurrent ? listing : updateListing(listing.id).unwrap()
}
