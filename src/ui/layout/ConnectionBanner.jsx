import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../store'
import { useTheme } from '../../styles'
import { toCalendarDate } from '../../tools/dates'
import { useClock } from '../hooks/useClock'
import { useFormat } from '../hooks/useFormat'
import { Icon } from '../Icon'
import { IconButton } from '../IconButton'
import { Text } from '../Text'

/** Appears offline, and when `query` shows saved data because its refresh failed. */
export function ConnectionBanner({ query }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatTime, timeZone } = useFormat()
  const isOnline = useSelector(selectIsOnline)
  const today = useClock((now) => toCalendarDate(now, timeZone))
  const savedAt = query?.data === undefined ? undefined : query.savedAt
  if (isOnline && !(query?.error && savedAt)) return null

  const sentences = [t(isOnline ? 'states.refreshFailed' : 'states.offline')]
  if (savedAt) {
    sentences.push(
      toCalendarDate(savedAt, timeZone) === today
        ? t('states.savedAt', { time: formatTime(savedAt) })
        : t('states.savedOn', { date: formatTime(savedAt, 'd MMM, HH:mm') })
    )
  }
  return (
    <View role="alert" style={tw`flex-row items-center gap-3 bg-text pl-4 pr-1`}>
      <Icon
        name={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
        size={18}
        color="background"
      />
      <Text variant="small" color="background" style={tw`flex-1 py-2`}>
        {sentences.join(' ')}
      </Text>
      {isOnline && (
        <IconButton
          icon="refresh"
          color="background"
          label={t('common.retry')}
          onPress={() => query.refetch()}
        />
      )}
    </View>
  )
}
