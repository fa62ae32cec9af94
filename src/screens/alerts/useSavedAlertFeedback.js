import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { useSelector } from 'react-redux'

import { selectPreferences } from '../../store'
import { useFeedback } from '../../ui'
import { usePushStatus } from './usePushStatus'

/** Returns a function that confirms a saved alert, and says so if it cannot reach this phone. */
export function useSavedAlertFeedback() {
  const { t } = useTranslation()
  const { askConfirmation, showMessage } = useFeedback()
  const { status, requestPush } = usePushStatus()
  const hasEmailAlerts = useSelector(selectPreferences).emailAlertsEnabled
  const context = hasEmailAlerts ? 'email' : undefined

  async function showPermissionWarning() {
    const shouldOpenSettings = await askConfirmation({
      title: t('alerts.saved.deniedTitle'),
      message: t('alerts.saved.denied', { context }),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('alerts.saved.notNow')
    })
    if (shouldOpenSettings) await Linking.openSettings()
  }

  return async function showSavedFeedback() {
    const finalStatus = status === 'disabled' ? status : await requestPush()
    if (finalStatus === 'denied') await showPermissionWarning()
    else showMessage(t(`alerts.saved.${finalStatus}`, { context }))
  }
}
