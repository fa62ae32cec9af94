import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ChipGroup, EmptyState, HeaderButton, QueryList, Screen } from '../../ui'
import { HomeSpotStrip } from '../wind'
import { ArticleRow } from './components/ArticleRow'
import { FeedSkeleton } from './components/FeedSkeleton'
import { LeadStory } from './components/LeadStory'
import { useFeed } from './hooks/useFeed'

const CATEGORIES = [
  'regattas',
  'wind_sports',
  'diving_fishing',
  'cycling_outdoor',
  'clubs',
  'interviews_reports'
]

const getItemType = (_article, index) => (index === 0 ? 'lead' : 'row')
const renderArticle = ({ item, index }) =>
  index === 0 ? <LeadStory article={item} /> : <ArticleRow article={item} />

export function NewsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [category, setCategory] = useState(undefined)
  const feed = useFeed(category)

  const categoryOptions = [
    { value: undefined, label: t('common.all') },
    ...CATEGORIES.map((value) => ({ value, label: t(`news.categories.${value}`) }))
  ]
  const createHeaderButton = (icon, labelKey, routeName) => (
    <HeaderButton icon={icon} label={t(labelKey)} onPress={() => navigation.navigate(routeName)} />
  )
  const emptyAction = category
    ? { label: t('news.feed.showAll'), onPress: () => setCategory(undefined) }
    : { label: t('news.newsstand.open'), onPress: () => navigation.navigate('Newsstand') }

  return (
    <Screen
      title={t('common.appName')}
      query={feed}
      leadingAction={createHeaderButton('magnify', 'news.search.title', 'NewsSearch')}
      actions={
        <>
          {createHeaderButton('television-play', 'news.videos.title', 'Videos')}
          {createHeaderButton(
            'book-open-page-variant-outline',
            'news.newsstand.title',
            'Newsstand'
          )}
        </>
      }
    >
      <HomeSpotStrip />
      <ChipGroup
        label={t('news.feed.category')}
        options={categoryOptions}
        value={category}
        onChange={setCategory}
      />
      <QueryList
        key={category}
        query={feed}
        renderItem={renderArticle}
        getItemType={getItemType}
        skeleton={<FeedSkeleton hasLeadStory />}
        empty={
          <EmptyState
            icon="newspaper-variant-outline"
            title={t(category ? 'news.feed.emptyCategoryTitle' : 'news.feed.emptyTitle')}
            message={t('news.feed.emptyMessage')}
            action={emptyAction}
          />
        }
      />
    </Screen>
  )
}
