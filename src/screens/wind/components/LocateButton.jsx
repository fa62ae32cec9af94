import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { useSelector } from 'react-redux'

import { useServices } from '../../../services'
import { selectRegion } from '../../../store'
import { isInsideBounds } from '../../../tools/mapProjection'
import { useFeedback } from '../../../ui'
import { MapButton } from './MapButton'

/** Finds the phone's position on request. The position is neither stored nor sent. */
export function LocateButton({ onLocate }) {
  const { t } = useTranslation()
  const { location } = useServices()
  const { showMessage } = useFeedback()
  const region = useSelector(selectRegion)
  const [isLocating, setIsLocating] = useState(false)

  async function handlePress() {
    setIsLocating(true)
    const { status, coordinate } = await location
      .getCurrentLocation()
      .finally(() => setIsLocating(false))

    if (status === 'denied') {
      const action = { label: t('common.openSettings'), onPress: () => Linking.openSettings() }
      showMessage(t('wind.map.locationDenied'), action)
    } else if (status === 'unavailable') {
      showMessage(t('wind.map.locationUnavailable'))
    } else if (isInsideBounds(coordinate, region.bounds)) {
      onLocate(coordinate)
    } else {
      showMessage(t('wind.map.locationOutside', { region: region.name }))
    }
  }

  return (
    <MapButton
      icon="crosshairs-gps"
      label={t('wind.map.locate')}
      disabled={isLocating}
      onPress={handlePress}
    />
  )
}
