import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import { useTheme } from '../../styles'
import { Button, Notice } from '../../ui'
import { usePushStatus } from './usePushStatus'

/** Explains why alerts cannot reach this phone, and offers the remedy if there is one. */
export function PushStatusNotice() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const { status, requestPush } = usePushStatus()
  if (status === 'loading' || status === 'ready') return null

  const action = {
    undetermined: { label: t('alerts.push.allow'), onPress: requestPush },
    denied: { label: t('common.openSettings'), onPress: () => Linking.openSettings() },
    disabled: {
      label: t('alerts.push.openPreferences'),
      onPress: () => navigation.navigate('Preferences')
    }
  }[status]
  return (
    <Notice
      tone={action ? 'notice' : 'info'}
      icon="bell-off-outline"
      message={t(`alerts.push.${status}`)}
      style={tw.style('mx-4 mb-3', action && 'pb-0')}
    >
      {action && <Button variant="text" style={tw`px-0`} {...action} />}
    </Notice>
  )
}
