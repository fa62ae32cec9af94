import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { formatPrice } from '../../../tools/prices'
import { ListRow, useFormat } from '../../../ui'
import { SubjectThumbnail } from './SubjectThumbnail'

export function SubjectHeader({ thread }) {
  const { t } = useTranslation()
  const { formatDateRange, language } = useFormat()
  const navigation = useNavigation()
  const { subject, subjectId, subjectType } = thread
  const isAd = subjectType === 'ad'
  const thumbnail = <SubjectThumbnail thread={thread} size={44} />

  if (!subject) {
    return <ListRow leading={thumbnail} title={t(`messages.removedSubject.${subjectType}`)} />
  }

  function handlePress() {
    if (isAd) navigation.navigate('Ad', { adId: subjectId })
    else navigation.navigate('CrewPost', { postId: subjectId })
  }

  const details = [
    isAd
      ? formatPrice(subject.priceCents, language)
      : formatDateRange(subject.fromDate, subject.toDate),
    subject.isSold && t('messages.sold'),
    !subject.isSold && !subject.isAvailable && t(`messages.endedSubject.${subjectType}`)
  ]
  return (
    <ListRow
      leading={thumbnail}
      title={subject.title}
      description={details.filter(Boolean).join(' · ')}
      onPress={subject.isAvailable ? handlePress : undefined}
    />
  )
}
