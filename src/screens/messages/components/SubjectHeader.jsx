import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Icon, Text, Touchable, useFormat } from '../../../ui'
import { useAdFormat } from '../../market'
import { SubjectThumbnail } from './SubjectThumbnail'

/** Two lines at most, which leaves room for the messages above an open keyboard. */
export function SubjectHeader({ thread }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatDateRange } = useFormat()
  const { formatAdPrice } = useAdFormat()
  const navigation = useNavigation()
  const { subject, subjectId, subjectType } = thread
  const isAd = subjectType === 'ad'
  const Container = subject?.isAvailable ? Touchable : View

  function handlePress() {
    if (isAd) navigation.navigate('Ad', { adId: subjectId }, { pop: true })
    else navigation.navigate('CrewPost', { postId: subjectId }, { pop: true })
  }

  function getDetailText() {
    const summary = isAd
      ? formatAdPrice(subject)
      : formatDateRange(subject.fromDate, subject.toDate)
    if (subject.isSold) return `${summary} · ${t('messages.sold')}`
    return subject.isAvailable
      ? summary
      : `${summary} · ${t(`messages.endedSubject.${subjectType}`)}`
  }

  return (
    <Container
      onPress={subject?.isAvailable ? handlePress : undefined}
      style={tw`flex-row items-center gap-3 border-b border-divider bg-surface px-4 py-2`}
    >
      <SubjectThumbnail thread={thread} size={44} />
      <View style={tw`flex-1`}>
        <Text variant="bodyStrong" color={subject ? 'text' : 'textMuted'} numberOfLines={1}>
          {subject?.title ?? t(`messages.removedSubject.${subjectType}`)}
        </Text>
        {subject && (
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {getDetailText()}
          </Text>
        )}
      </View>
      {subject?.isAvailable && <Icon name="chevron-right" size={20} />}
    </Container>
  )
}
