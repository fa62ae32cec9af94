import { useTranslation } from 'react-i18next'

import { EmptyState, QueryList } from '../../../ui'
import { NotificationRow } from './NotificationRow'

export function NotificationList({ query, onShowAlerts }) {
  const { t } = useTranslation()
  return (
    <QueryList
      query={query}
      renderItem={({ item }) => <NotificationRow notification={item} />}
      empty={
        <EmptyState
          icon="history"
          title={t('alerts.history.emptyTitle')}
          message={t('alerts.history.emptyMessage')}
          action={{ label: t('alerts.history.showAlerts'), onPress: onShowAlerts }}
        />
      }
    />
  )
}
