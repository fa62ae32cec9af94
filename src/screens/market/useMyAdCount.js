import { useSelector } from 'react-redux'

import { api, selectIsMember, useCachedQuery } from '../../store'

/** Returns the number of the member's ads, or undefined for a visitor and while it loads. */
export function useMyAdCount() {
  const isMember = useSelector(selectIsMember)
  return useCachedQuery(api.endpoints.countMyAds, undefined, { skip: !isMember }).data?.count
}
