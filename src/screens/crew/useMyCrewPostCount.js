import { useSelector } from 'react-redux'

import { api, selectUserId, useCachedQuery } from '../../store'

export function useMyCrewPostCount() {
  const userId = useSelector(selectUserId)
  return useCachedQuery(api.endpoints.countMyCrewPosts, undefined, { skip: !userId }).data?.count
}
