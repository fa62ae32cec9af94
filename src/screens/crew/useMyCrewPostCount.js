import { useSelector } from 'react-redux'

import { api, selectIsMember, useCachedQuery } from '../../store'

export function useMyCrewPostCount() {
  const isMember = useSelector(selectIsMember)
  return useCachedQuery(api.endpoints.countMyCrewPosts, undefined, { skip: !isMember }).data?.count
}
