import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { magazineApi, OFFLINE_POLICY, usePagedQuery } from '../../store'
import { useTheme } from '../../styles'
import { EmptyState, QueryList, Screen, SearchField } from '../../ui'
import { ArticleRow } from './components/ArticleRow'
import { FeedSkeleton } from './components/FeedSkeleton'

const renderArticle = ({ item }) => <ArticleRow article={item} />

export function NewsSearchScreen() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const [searchText, setSearchText] = useState('')
  const results = usePagedQuery(
    magazineApi.endpoints.listArticlePages,
    { q: searchText },
    { offline: OFFLINE_POLICY.none, skip: searchText === '' }
  )

  return (
    <Screen title={t('news.search.title')} query={results}>
      <SearchField
        autoFocus
        placeholder={t('news.search.placeholder')}
        onSearch={setSearchText}
        style={tw`mx-4 my-3`}
      />
      {searchText === '' ? (
        <EmptyState
          isCompact
          icon="text-search"
          title={t('news.search.promptTitle')}
          message={t('news.search.promptMessage')}
        />
      ) : (
        <QueryList
          key={searchText}
          query={results}
          renderItem={renderArticle}
          skeleton={<FeedSkeleton />}
          empty={
            <EmptyState
              isCompact
              icon="magnify-close"
              title={t('news.search.emptyTitle', { searchText })}
              message={t('news.search.emptyMessage')}
            />
          }
        />
      )}
    </Screen>
  )
}
