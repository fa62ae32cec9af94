import { useTranslation } from 'react-i18next'

import { IconButton } from '../../../ui'
import { useFavouriteToggle } from '../hooks/useFavourites'

export function FavouriteButton({ itemType, itemId, color }) {
  const { t } = useTranslation()
  const { isFavourite, toggleFavourite } = useFavouriteToggle({ itemType, itemId })
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={t(isFavourite ? 'news.favourites.remove' : 'news.favourites.add')}
      color={color}
      onPress={toggleFavourite}
    />
  )
}
