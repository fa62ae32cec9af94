import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../store'
import { ConnectionBanner } from '../../ui'

/** For a pane: its screen's own banner covers being offline, but does not know `query`. */
export function RefreshFailureBanner({ query }) {
  const isOnline = useSelector(selectIsOnline)
  return isOnline ? <ConnectionBanner query={query} /> : null
}
