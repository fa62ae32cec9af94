import { useSelector } from 'react-redux'

import { selectIsMember, useCountUnreadMessagesQuery } from '../../store'

/** The socket's events refresh this total, so it is never polled. */
export function useUnreadCount() {
  const isMember = useSelector(selectIsMember)
  const { currentData } = useCountUnreadMessagesQuery(undefined, { skip: !isMember })
  return currentData?.count ?? 0
}
