import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { toCalendarDate } from '../../../tools/dates'
import { capitalizeFirst } from '../../../tools/text'
import { CountBadge, Text, Touchable, useClock, useFormat } from '../../../ui'
import { SubjectThumbnail } from './SubjectThumbnail'

export function ThreadRow({ thread }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatDay, formatTime, timeZone } = useFormat()
  const navigation = useNavigation()
  const { peer, subject, lastMessage, unreadCount } = thread
  const isUnread = unreadCount > 0

  const timeText = useClock((now) => {
    if (!lastMessage) return ''
    const { sentAt } = lastMessage
    const isToday = toCalendarDate(sentAt, timeZone) === toCalendarDate(now, timeZone)
    return isToday ? formatTime(sentAt) : capitalizeFirst(formatDay(sentAt, now))
  })

  function getPreviewText() {
    if (!lastMessage) return t('messages.noMessages')
    const { senderId, text } = lastMessage
    return senderId === peer.id ? text : t('messages.ownPreview', { text })
  }

  const name = peer.displayName ?? t('common.deletedMember')
  const subjectTitle = subject?.title ?? t(`messages.removedSubject.${thread.subjectType}`)
  const unreadText = isUnread && t('messages.unreadCount', { count: unreadCount })

  return (
    <Touchable
      aria-label={[name, subjectTitle, unreadText, getPreviewText(), timeText]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Conversation', { threadId: thread.id })}
      style={tw`flex-row items-center gap-3 border-b border-divider bg-surface px-4 py-3`}
    >
      <SubjectThumbnail thread={thread} size={60} />
      <View style={tw`flex-1`}>
        <View style={tw`flex-row items-center gap-2`}>
          <Text variant="subtitle" numberOfLines={1} style={tw`flex-1`}>
            {name}
          </Text>
          <Text
            variant="caption"
            color={isUnread ? 'accent' : 'textMuted'}
            style={isUnread && tw`font-body-bold`}
          >
            {timeText}
          </Text>
        </View>
        <Text variant="small" color={subject ? 'primary' : 'textMuted'} numberOfLines={1}>
          {subjectTitle}
        </Text>
        <View style={tw`flex-row items-center gap-2`}>
          <Text
            variant={isUnread ? 'smallStrong' : 'small'}
            color={isUnread ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={tw`flex-1`}
          >
            {getPreviewText()}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  )
}
