import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { MAX_ALERT_COUNT } from '../../../tools/alerts'
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  QueryList,
  Text,
  useFeedback,
  useMemberGate
} from '../../../ui'
import { AlertRow } from './AlertRow'
import { EmailAlertsRow } from '../EmailAlertsRow'
import { PushStatusNotice } from '../PushStatusNotice'

export function AlertList({ query }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const { showMessage } = useFeedback()
  const { runAsMember } = useMemberGate()
  const alerts = query.data?.items ?? []

  function handleAdd() {
    if (alerts.length >= MAX_ALERT_COUNT) {
      showMessage(t('errors.alert_limit_reached', { limit: MAX_ALERT_COUNT }))
    } else {
      runAsMember(() => navigation.navigate('AlertEditor'))
    }
  }

  const addAction = { label: t('alerts.add'), icon: 'plus', onPress: handleAdd }
  return (
    <>
      <QueryList
        query={query}
        items={alerts}
        renderItem={({ item }) => <AlertRow alert={item} />}
        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
        ListHeaderComponent={<PushStatusNotice />}
        ListFooterComponent={
          <View>
            <Text variant="small" color="textMuted" style={tw`px-4 pb-5 pt-3`}>
              {t('alerts.usage', { alertCount: alerts.length, limit: MAX_ALERT_COUNT })}
            </Text>
            <EmailAlertsRow />
          </View>
        }
        empty={
          <EmptyState
            icon="bell-ring-outline"
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
            action={addAction}
          />
        }
      />
      {alerts.length > 0 && <FloatingButton {...addAction} />}
    </>
  )
}
