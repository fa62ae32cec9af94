import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useServices } from '../../../services'
import {
  magazineApi,
  OFFLINE_POLICY,
  selectCachedEditions,
  selectIsForeground,
  usePagedQuery,
  verifyCachedEditions
} from '../../../store'

function mergeEditions(listedEditions, cachedEditions) {
  const unlistedEditions = cachedEditions.filter(
    (cachedEdition) => !listedEditions.some(({ id }) => id === cachedEdition.id)
  )
  return [...listedEditions, ...unlistedEditions].sort((first, second) =>
    second.issueDate.localeCompare(first.issueDate)
  )
}

/** The newsstand's query. When it fails, cached editions are listed even if no saved page is. */
export function useEditions() {
  const dispatch = useDispatch()
  const { crashReporter } = useServices()
  const isForeground = useSelector(selectIsForeground)
  const cachedEditions = useSelector(selectCachedEditions)
  const query = usePagedQuery(magazineApi.endpoints.listEditionPages, undefined, {
    offline: OFFLINE_POLICY.public
  })

  useEffect(() => {
    if (isForeground) dispatch(verifyCachedEditions()).catch(crashReporter.reportError)
  }, [isForeground, dispatch, crashReporter])

  if (!query.error || cachedEditions.length === 0) return query
  return { ...query, data: mergeEditions(query.data ?? [], cachedEditions) }
}
