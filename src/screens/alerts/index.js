import { MODAL_OPTIONS } from '../../ui'
import { AlertEditorScreen } from './AlertEditorScreen'
import { AlertsScreen } from './AlertsScreen'

export { CompassSelector } from './CompassSelector'
export { EmailAlertsRow } from './EmailAlertsRow'
export { PushListener } from './PushListener'
export { PushStatusNotice } from './PushStatusNotice'
export { useAlertCount } from './useAlerts'

export const alertsRoutes = {
  Alerts: { screen: AlertsScreen, linking: 'alerts' },
  AlertEditor: {
    screen: AlertEditorScreen,
    linking: 'alerts/edit',
    getId: ({ params }) => params?.alertId ?? params?.spotId,
    options: MODAL_OPTIONS
  }
}
