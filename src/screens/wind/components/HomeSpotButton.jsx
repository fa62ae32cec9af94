import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { preferencesChanged, selectHomeSpotId } from '../../../store'
import { HeaderButton, useFeedback } from '../../../ui'

export function HomeSpotButton({ spot }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { showMessage } = useFeedback()
  const homeSpotId = useSelector(selectHomeSpotId)
  const isHome = homeSpotId === spot.id
  const setHomeSpot = (spotId) => dispatch(preferencesChanged({ homeSpotId: spotId }))

  function handlePress() {
    setHomeSpot(isHome ? null : spot.id)
    showMessage(t(isHome ? 'wind.home.removed' : 'wind.home.saved', { name: spot.name }), {
      label: t('common.undo'),
      onPress: () => setHomeSpot(homeSpotId)
    })
  }

  return (
    <HeaderButton
      icon={isHome ? 'home' : 'home-outline'}
      label={t(isHome ? 'wind.home.remove' : 'wind.home.set')}
      onPress={handlePress}
    />
  )
}
