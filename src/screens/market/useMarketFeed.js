import { useState } from 'react'

import { api, OFFLINE_POLICY, usePagedQuery } from '../../store'

/** The filters and the query that MarketPane displays. */
export function useMarketFeed({ skip }) {
  const [searchText, setSearchText] = useState('')
  const [category, setCategory] = useState(undefined)
  const query = usePagedQuery(
    api.endpoints.listAdPages,
    { q: searchText || undefined, category },
    { skip, offline: searchText ? OFFLINE_POLICY.none : OFFLINE_POLICY.private }
  )
  return { query, searchText, setSearchText, category, setCategory }
}
