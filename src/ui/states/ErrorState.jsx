import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../store'
import { useFormat } from '../hooks/useFormat'
import { EmptyState } from './EmptyState'
import { NotFoundState } from './NotFoundState'

export function ErrorState({ error, onRetry, isCompact }) {
  const { t } = useTranslation()
  const { formatError } = useFormat()
  const isOnline = useSelector(selectIsOnline)

  if (error?.status === 404) return <NotFoundState isCompact={isCompact} />
  return (
    <EmptyState
      icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
      title={t(isOnline ? 'states.errorTitle' : 'states.offlineTitle')}
      message={isOnline ? formatError(error) : t('states.offlineMessage')}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
      isCompact={isCompact}
    />
  )
}
