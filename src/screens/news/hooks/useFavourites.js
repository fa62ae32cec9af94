import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { api, isSameFavourite, selectIsMember, useCachedQuery } from '../../../store'
import { useFeedback, useMemberGate } from '../../../ui'

/** The member's `{ itemType, itemId }` pairs. Undefined for a visitor and until they load. */
export function useFavouriteKeys() {
  const isMember = useSelector(selectIsMember)
  const query = useCachedQuery(api.endpoints.listFavouriteKeys, undefined, { skip: !isMember })
  return query.data?.items
}

export const useFavouriteCount = () => useFavouriteKeys()?.length

export function useFavouriteToggle(favouriteKey) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { runAsMember } = useMemberGate()
  const { showError, showMessage } = useFeedback()
  const isFavourite = useFavouriteKeys()?.some((key) => isSameFavourite(key, favouriteKey)) ?? false

  const sendMutation = (endpoint) =>
    dispatch(endpoint.initiate(favouriteKey, { track: false })).unwrap()

  function addFavourite() {
    sendMutation(api.endpoints.addFavourite).then(
      () => showMessage(t('news.favourites.added')),
      showError
    )
  }

  function removeFavourite() {
    const undoAction = { label: t('common.undo'), onPress: () => runAsMember(addFavourite) }
    sendMutation(api.endpoints.removeFavourite).then(
      () => showMessage(t('news.favourites.removed'), undoAction),
      showError
    )
  }

  return {
    isFavourite,
    toggleFavourite: () => runAsMember(isFavourite ? removeFavourite : addFavourite)
  }
}
