import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { IconButton, Text, Touchable, useFormat } from '../../../ui'
import { DateTile } from './DateTile'

export function EventRow({ event, today, isSaved, onSavedChange }) {
  const { title, sport, startDate, endDate, venue } = event
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const { formatDateRange } = useFormat()
  const isPast = endDate < today
  const isInProgress = startDate <= today && !isPast
  // The tile has no month, which a past event's heading does not give either.
  const showsDates = startDate !== endDate || isPast
  const sportName = t(`sports.${sport}`)

  return (
    <View style={tw`flex-row items-center border-b border-divider bg-surface pr-1`}>
      <Touchable
        onPress={() => navigation.navigate('Event', { eventId: event.id })}
        style={tw`flex-1 flex-row items-center gap-3.5 py-3 pl-4`}
      >
        <DateTile date={startDate} isPast={isPast} />
        <View style={tw`flex-1 gap-0.5`}>
          <Text variant="overline" color="accent">
            {isInProgress ? `${sportName} · ${t('schedule.status.today')}` : sportName}
          </Text>
          <Text variant="subtitle">{title}</Text>
          <Text variant="small" color="textMuted">
            {showsDates ? `${formatDateRange(startDate, endDate)} · ${venue}` : venue}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={isSaved ? 'bookmark-check' : 'bookmark-outline'}
        color={isSaved ? 'primary' : 'textMuted'}
        label={t(isSaved ? 'schedule.removeLabel' : 'schedule.addLabel', { title })}
        onPress={() => onSavedChange(!isSaved)}
      />
    </View>
  )
}
