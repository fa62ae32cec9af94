import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { cacheAd } from '../../../store'
import { ListingList } from '../../listings'

/** The ads of `query` as `ItemComponent`s. Other props go to ListingList. */
export function AdList({ query, ItemComponent, empty, ...listProps }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()

  function openAd(ad) {
    dispatch(cacheAd(ad, query.savedAt))
    navigation.navigate('Ad', { adId: ad.id })
  }

  return (
    <ListingList
      query={query}
      postLabel={t('market.post')}
      editorRouteName="AdEditor"
      empty={{ icon: 'tag-outline', ...empty }}
      renderItem={({ item }) => <ItemComponent ad={item} onPress={() => openAd(item)} />}
      {...listProps}
    />
  )
}
