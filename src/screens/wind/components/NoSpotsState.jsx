import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../../ui'

export function NoSpotsState({ onRefresh }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="weather-windy"
      title={t('wind.noSpotsTitle')}
      message={t('wind.noSpotsMessage')}
      action={{ label: t('wind.refresh'), onPress: () => onRefresh() }}
    />
  )
}
