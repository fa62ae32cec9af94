import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'

import { api, OFFLINE_POLICY, selectCachedEdition, useCachedQuery } from '../../store'
import { QueryView, Screen } from '../../ui'
import { EditionReader } from './components/EditionReader'
import { EditionSkeleton } from './components/EditionSkeleton'

export function ReaderScreen({ route }) {
  const { editionId } = route.params
  const { t } = useTranslation()
  const store = useStore()
  // Read once, so that the screen keeps its edition when the file turns out to be missing.
  const cachedEdition = useMemo(
    () => selectCachedEdition(store.getState(), editionId),
    [store, editionId]
  )
  const query = useCachedQuery(
    api.endpoints.getEdition,
    { editionId },
    { offline: OFFLINE_POLICY.none, skip: cachedEdition !== undefined }
  )
  const edition = cachedEdition ?? query.data

  return (
    <Screen title={edition?.title ?? t('news.newsstand.title')}>
      <QueryView query={{ ...query, data: edition }} skeleton={<EditionSkeleton />}>
        {() => <EditionReader key={editionId} edition={edition} />}
      </QueryView>
    </Screen>
  )
}
