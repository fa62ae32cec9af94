import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { alertsApi, selectIsMember, usePagedQuery } from '../../store'
import { useTheme } from '../../styles'
import { MINUTE_MS } from '../../tools/dates'
import { Screen, SegmentedControl, SignedOutState } from '../../ui'
import { AlertList } from './components/AlertList'
import { NotificationList } from './components/NotificationList'
import { useAlerts } from './useAlerts'

const PANES = ['alerts', 'history']

export function AlertsScreen() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const isMember = useSelector(selectIsMember)
  const [pane, setPane] = useState('alerts')
  const isHistory = pane === 'history'
  const alertsQuery = useAlerts()
  const historyQuery = usePagedQuery(alertsApi.endpoints.listAlertNotificationPages, undefined, {
    skip: !isMember,
    pollingInterval: isHistory ? MINUTE_MS : 0
  })

  if (!isMember) {
    return (
      <Screen title={t('alerts.title')}>
        <SignedOutState
          icon="bell-outline"
          title={t('alerts.signedOutTitle')}
          message={t('alerts.signedOutMessage')}
        />
      </Screen>
    )
  }
  return (
    <Screen title={t('alerts.title')} query={isHistory ? historyQuery : alertsQuery}>
      <SegmentedControl
        options={PANES.map((value) => ({ value, label: t(`alerts.panes.${value}`) }))}
        value={pane}
        onChange={setPane}
        style={tw`mx-4 my-3`}
      />
      {isHistory ? (
        <NotificationList query={historyQuery} onShowAlerts={() => setPane('alerts')} />
      ) : (
        <AlertList query={alertsQuery} />
      )}
    </Screen>
  )
}
