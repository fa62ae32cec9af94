import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsMember, useSpots } from '../../store'
import { useTheme } from '../../styles'
import { EmptyState, QueryView, Screen, SignedOutState, Skeleton } from '../../ui'
import { AlertForm } from './components/AlertForm'
import { useAlerts } from './useAlerts'

/** Edits the alert `alertId`, or creates one, optionally for `spotId`. */
export function AlertEditorScreen({ route }) {
  const { alertId, spotId } = route.params ?? {}
  const { t } = useTranslation()
  const { tw } = useTheme()
  const isMember = useSelector(selectIsMember)
  const spotsQuery = useSpots()
  const alertsQuery = useAlerts()

  // The alert is held in state because a 401 empties the query, and the form must outlive that.
  const [alert, setAlert] = useState(undefined)
  const listedAlert = alertsQuery.data?.items.find(({ id }) => id === alertId)
  if (listedAlert && !alert) setAlert(listedAlert)

  if (spotsQuery.data && (alert || !alertId)) {
    return <AlertForm alert={alert} initialSpotId={spotId} spots={spotsQuery.data} />
  }

  const skeleton = (
    <View style={tw`gap-3 p-4`}>
      <Skeleton style={tw`h-18 rounded-card`} />
      <Skeleton style={tw`h-28 rounded-card`} />
      <Skeleton style={tw`h-80 rounded-card`} />
    </View>
  )
  return (
    <Screen isModal title={t('alerts.editor.title')}>
      {isMember ? (
        <QueryView query={spotsQuery.data ? alertsQuery : spotsQuery} skeleton={skeleton}>
          {() => <EmptyState icon="bell-off-outline" title={t('alerts.editor.notFound')} />}
        </QueryView>
      ) : (
        <SignedOutState
          icon="bell-outline"
          title={t('alerts.signedOutTitle')}
          message={t('alerts.signedOutMessage')}
        />
      )}
    </Screen>
  )
}
