import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { INPUT_LIMITS } from '../../store'
import { useTheme } from '../../styles'
import { ChipGroup, SearchField } from '../../ui'
import { AdCard } from './components/AdCard'
import { AdGridSkeleton } from './components/AdGridSkeleton'
import { AdList } from './components/AdList'

/** `feed` is the result of `useMarketFeed`. */
export function MarketPane({ feed }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { query, searchText, setSearchText, category, setCategory } = feed

  const categoryOptions = [
    { value: undefined, label: t('common.all') },
    ...INPUT_LIMITS.AdInput.category.enum.map((value) => ({
      value,
      label: t(`market.categories.${value}`)
    }))
  ]

  function getEmptyState() {
    if (searchText) {
      return {
        icon: 'magnify',
        title: t('market.noMatches', { searchText }),
        message: t('market.noMatchesMessage'),
        action: category && {
          label: t('market.showAllCategories'),
          onPress: () => setCategory(undefined)
        }
      }
    }
    return category
      ? { title: t('market.emptyCategory'), message: t('market.emptyCategoryMessage') }
      : { title: t('market.empty'), message: t('market.emptyMessage') }
  }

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
      <AdList
        // Another filter starts at the top of its list.
        key={`${category}:${searchText}`}
        query={query}
        ItemComponent={AdCard}
        numColumns={2}
        contentStyle={tw`px-2.5`}
        skeleton={<AdGridSkeleton />}
        empty={getEmptyState()}
      />
    </View>
  )
}
