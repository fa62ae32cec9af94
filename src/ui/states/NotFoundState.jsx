import { useTranslation } from 'react-i18next'

import { EmptyState } from './EmptyState'

export function NotFoundState({ isCompact }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="compass-off-outline"
      title={t('states.notFoundTitle')}
      message={t('errors.not_found')}
      isCompact={isCompact}
    />
  )
}
