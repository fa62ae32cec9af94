import { MODAL_OPTIONS } from '../../ui'
import { AlertEditorScreen } from './AlertEditorScreen'
import { AlertsScreen } from './AlertsScreen'

export { PushListener } from './PushListener'
export { useAlertCount } from './useAlerts'
export { usePushStatus } from './usePushStatus'

export const alertsRoutes = {
  Alerts: { screen: AlertsScreen, linking: 'alerts' },
  AlertEditor: { screen: AlertEditorScreen, linking: 'alerts/edit', options: MODAL_OPTIONS }
}
