import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { preferencesChanged, selectHomeSpotId, useSpots } from '../../../store'
import { ListRow, OptionSheet, useFeedback } from '../../../ui'

export function HomeSpotRow() {
  const { t } = useTranslation()
  const { showError } = useFeedback()
  const dispatch = useDispatch()
  const homeSpotId = useSelector(selectHomeSpotId)
  const spotsQuery = useSpots()
  const [isOpen, setIsOpen] = useState(false)

  const options = [
    { value: null, label: t('account.preferences.noHomeSpot') },
    ...(spotsQuery.data ?? []).map((spot) => ({ value: spot.id, label: spot.name }))
  ]

  function handlePress() {
    if (spotsQuery.data || !spotsQuery.error) {
      setIsOpen(true)
    } else {
      showError(spotsQuery.error)
      spotsQuery.refetch()
    }
  }

  return (
    <>
      <ListRow
        icon="home-outline"
        title={t('account.preferences.homeSpot')}
        value={options.find((option) => option.value === homeSpotId)?.label}
        onPress={handlePress}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('account.preferences.homeSpot')}
        options={options}
        value={homeSpotId}
        onSelect={(spotId) => dispatch(preferencesChanged({ homeSpotId: spotId }))}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  )
}
