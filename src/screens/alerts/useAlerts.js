import { useSelector } from 'react-redux'

import { api, selectIsMember, useCachedQuery } from '../../store'

export function useAlerts() {
  const isMember = useSelector(selectIsMember)
  return useCachedQuery(api.endpoints.listAlerts, undefined, { skip: !isMember })
}

/** Undefined for a visitor, and until the alerts have loaded. */
export const useAlertCount = () => useAlerts().data?.items.length
