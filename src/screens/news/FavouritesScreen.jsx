import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { isSameFavourite, magazineApi, selectIsMember, usePagedQuery } from '../../store'
import { useTheme } from '../../styles'
import { EmptyState, QueryList, Screen, SegmentedControl, SignedOutState } from '../../ui'
import { ArticleRow } from './components/ArticleRow'
import { FavouriteButton } from './components/FavouriteButton'
import { FeedSkeleton } from './components/FeedSkeleton'
import { VideoRow } from './components/VideoRow'
import { useFavouriteKeys } from './hooks/useFavourites'

const ITEM_TYPES = ['article', 'video']

const getFavouriteId = (favourite) => favourite.itemId

function renderFavourite({ item: { itemType, itemId, article, video } }) {
  const trailing = <FavouriteButton itemType={itemType} itemId={itemId} color="primary" />
  return article ? (
    <ArticleRow article={article} trailing={trailing} />
  ) : (
    <VideoRow video={video} trailing={trailing} />
  )
}

export function FavouritesScreen() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const isMember = useSelector(selectIsMember)
  const [itemType, setItemType] = useState('article')
  const favouriteKeys = useFavouriteKeys()
  const favourites = usePagedQuery(
    magazineApi.endpoints.listFavouritePages,
    { itemType },
    { skip: !isMember }
  )

  if (!isMember) {
    return (
      <Screen title={t('news.favourites.title')}>
        <SignedOutState
          icon="heart-outline"
          title={t('news.favourites.signedOutTitle')}
          message={t('news.favourites.signedOutMessage')}
        />
      </Screen>
    )
  }

  // The keys change optimistically, so a removed row disappears before the list is refetched.
  const isStillFavourite = (favourite) =>
    favouriteKeys?.some((key) => isSameFavourite(key, favourite)) ?? true
  const handleBrowse = () =>
    itemType === 'video'
      ? navigation.navigate('Videos')
      : navigation.popTo('Tabs', { screen: 'News' })

  return (
    <Screen title={t('news.favourites.title')} query={favourites}>
      <SegmentedControl
        options={ITEM_TYPES.map((value) => ({ value, label: t(`news.favourites.${value}.tab`) }))}
        value={itemType}
        onChange={setItemType}
        style={tw`mx-4 my-3`}
      />
      <QueryList
        key={itemType}
        query={favourites}
        items={favourites.data?.filter(isStillFavourite)}
        keyExtractor={getFavouriteId}
        renderItem={renderFavourite}
        skeleton={<FeedSkeleton />}
        empty={
          <EmptyState
            icon="heart-outline"
            title={t(`news.favourites.${itemType}.emptyTitle`)}
            message={t(`news.favourites.${itemType}.emptyMessage`)}
            action={{ label: t(`news.favourites.${itemType}.browse`), onPress: handleBrowse }}
          />
        }
      />
    </Screen>
  )
}
