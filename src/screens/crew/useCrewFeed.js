import { useState } from 'react'

import { api, usePagedQuery } from '../../store'

/** The filter and the query that CrewPane displays. */
export function useCrewFeed({ skip }) {
  const [type, setType] = useState(undefined)
  const query = usePagedQuery(api.endpoints.listCrewPostPages, { type }, { skip })
  return { query, type, setType }
}
