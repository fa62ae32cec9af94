import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { api, INPUT_LIMITS, OFFLINE_POLICY, usePagedQuery } from '../../store'
import { useTheme } from '../../styles'
import {
  ChipGroup,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  OfflineHint,
  QueryList,
  SearchField
} from '../../ui'
import { AdCard } from './components/AdCard'
import { AdGridSkeleton } from './components/AdGridSkeleton'
import { PostAdButton } from './components/PostAdButton'
import { useOpenAd } from './useOpenAd'

export function MarketPane() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const [searchText, setSearchText] = useState('')
  const [category, setCategory] = useState(undefined)
  const query = usePagedQuery(
    api.endpoints.listAdPages,
    { q: searchText || undefined, category },
    { offline: searchText ? OFFLINE_POLICY.none : OFFLINE_POLICY.private }
  )
  const openAd = useOpenAd(query)

  const categoryOptions = [
    { value: undefined, label: t('common.all') },
    ...INPUT_LIMITS.AdInput.category.enum.map((value) => ({
      value,
      label: t(`market.categories.${value}`)
    }))
  ]
  const emptyState =
    searchText || category ? (
      <EmptyState
        icon="magnify"
        title={searchText ? t('market.noMatches', { searchText }) : t('market.emptyCategory')}
        message={t(searchText ? 'market.noMatchesMessage' : 'market.emptyCategoryMessage')}
        action={
          category && {
            label: t('market.showAllCategories'),
            onPress: () => setCategory(undefined)
          }
        }
      />
    ) : (
      <EmptyState icon="tag-outline" title={t('market.empty')} message={t('market.emptyMessage')} />
    )

  return (
    <View style={tw`flex-1`}>
      <SearchField
        placeholder={t('market.search')}
        onSearch={setSearchText}
        style={tw`mx-4 mt-1`}
      />
      <ChipGroup
        label={t('market.fields.category')}
        options={categoryOptions}
        value={category}
        onChange={setCategory}
      />
      <OfflineHint style={tw`px-4 pb-2`} />
      <QueryList
        // Another filter starts at the top of its list.
        key={`${category}:${searchText}`}
        query={query}
        skeleton={<AdGridSkeleton />}
        empty={<View style={tw`grow pb-12`}>{emptyState}</View>}
        numColumns={2}
        contentContainerStyle={{ ...tw`px-2.5`, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
        renderItem={({ item }) => <AdCard ad={item} onPress={() => openAd(item)} />}
      />
      <PostAdButton />
    </View>
  )
}
