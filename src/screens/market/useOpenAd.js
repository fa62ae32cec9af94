import { useNavigation } from '@react-navigation/native'
import { useDispatch } from 'react-redux'

import { cacheAd } from '../../store'

/** Returns `openAd(ad)` for the items of the list `query`. */
export function useOpenAd(query) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  return (ad) => {
    dispatch(cacheAd(ad, query.savedAt))
    navigation.navigate('Ad', { adId: ad.id })
  }
}
