import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { useTheme } from '../../../styles'
import { DAY_MS, toTimestamp } from '../../../tools/dates'
import { Card, Icon, Tag, Text, useFormat } from '../../../ui'
import { useToday } from '../useToday'
import { SportBanner } from './SportBanner'

const FULL_DATE_PATTERN = 'EEEE d MMMM yyyy'

function formatStatus({ startDate, endDate }, today, t) {
  if (endDate < today) return t('schedule.status.ended')
  if (startDate <= today) return t('schedule.status.today')
  const dayCount = (toTimestamp(startDate) - toTimestamp(today)) / DAY_MS
  return t('schedule.status.upcoming', { count: dayCount })
}

export function EventDetails({ event }) {
  const { startDate, endDate } = event
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatDate } = useFormat()
  const today = useToday()

  const dates =
    startDate === endDate
      ? formatDate(startDate, FULL_DATE_PATTERN)
      : `${formatDate(startDate, 'EEE d MMM')} – ${formatDate(endDate, 'EEE d MMM yyyy')}`
  const facts = [
    { icon: 'calendar-month-outline', label: t('schedule.event.date'), text: dates },
    { icon: 'map-marker-outline', label: t('schedule.event.venue'), text: event.venue },
    { icon: 'flag-outline', label: t('schedule.event.organiser'), text: event.organiser }
  ]
  return (
    <ScrollView>
      <SportBanner sport={event.sport} />
      <View style={tw`gap-4 px-4 pb-6 pt-2`}>
        <View style={tw`gap-1`}>
          <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
            <Text variant="overline" color="accent">
              {t(`sports.${event.sport}`)}
            </Text>
            <Tag
              label={formatStatus(event, today, t)}
              tone={endDate < today ? 'neutral' : 'primary'}
            />
          </View>
          <Text variant="display" role="heading">
            {event.title}
          </Text>
        </View>
        <Card style={tw`gap-3`}>
          {facts.map(({ icon, label, text }) => (
            <View key={icon} accessible style={tw`flex-row items-center gap-4`}>
              <Icon name={icon} color="primary" />
              <View style={tw`flex-1`}>
                <Text variant="small" color="textMuted">
                  {label}
                </Text>
                <Text variant="bodyStrong">{text}</Text>
              </View>
            </View>
          ))}
        </Card>
        <Text selectable style={tw`leading-6`}>
          {event.description}
        </Text>
      </View>
    </ScrollView>
  )
}
