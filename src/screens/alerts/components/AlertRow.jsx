import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { alertsApi } from '../../../store'
import { useTheme } from '../../../styles'
import { COMPASS_POINTS } from '../../../tools/compass'
import {
  Switch,
  Text,
  Touchable,
  useClock,
  useFeedback,
  useFormat,
  useMemberGate
} from '../../../ui'
import { useAlertFormat } from '../useAlertFormat'
import { CompassRose } from './CompassRose'

export function AlertRow({ alert }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { showError } = useFeedback()
  const { runAsMember } = useMemberGate()
  const { formatAge } = useFormat()
  const { formatDirections, formatSchedule, formatSpeedRange } = useAlertFormat()
  const firingAge = useClock((now) => alert.lastFiredAt && formatAge(alert.lastFiredAt, now))
  const textColor = alert.enabled ? 'text' : 'textMuted'

  function setEnabled(enabled) {
    const request = alertsApi.endpoints.setAlertEnabled.initiate({ alertId: alert.id, enabled })
    dispatch(request).unwrap().catch(showError)
  }

  return (
    <View style={tw`flex-row items-center gap-2 border-b border-divider bg-surface pr-4`}>
      <Touchable
        onPress={() => navigation.navigate('AlertEditor', { alertId: alert.id })}
        style={tw`flex-1 flex-row items-center gap-4 py-3 pl-4`}
      >
        <CompassRose
          size={52}
          directions={alert.directions.length > 0 ? alert.directions : COMPASS_POINTS}
          style={tw.style(!alert.enabled && 'opacity-40')}
        />
        <View style={tw`flex-1`}>
          <Text variant="subtitle" color={textColor}>
            {alert.spotName}
          </Text>
          <View style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
            <Text variant="number" color={textColor}>
              {formatSpeedRange(alert)}
            </Text>
            <Text variant="small" color={textColor} style={tw`shrink`}>
              {formatDirections(alert.directions)}
            </Text>
          </View>
          <Text variant="small" color="textMuted">
            {alert.enabled ? formatSchedule(alert) : t('alerts.paused')}
          </Text>
          {Boolean(firingAge) && (
            <Text variant="caption" color="accent" style={tw`mt-0.5 font-body-medium`}>
              {t('alerts.lastFired', { age: firingAge })}
            </Text>
          )}
        </View>
      </Touchable>
      <Switch
        label={t('alerts.switchLabel', { spotName: alert.spotName })}
        value={alert.enabled}
        onValueChange={(enabled) => runAsMember(() => setEnabled(enabled))}
      />
    </View>
  )
}
