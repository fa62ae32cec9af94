import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { capitalizeFirst } from '../../../tools/text'
import { Avatar, Card, Icon, Text, useClock, useFormat } from '../../../ui'
import { getDatePattern } from '../getDatePattern'
import { useRegionDate } from '../useRegionDate'

export function CrewPostDetails({ post }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatAge, formatDate } = useFormat()
  const today = useRegionDate()
  const age = useClock((now) => formatAge(post.createdAt, now))

  const endText = formatDate(post.toDate, getDatePattern(post.toDate, today, 'EEE d MMM'))
  const datesText =
    post.fromDate === post.toDate
      ? endText
      : `${formatDate(post.fromDate, 'EEE d MMM')} – ${endText}`
  const facts = [
    { icon: 'calendar-month-outline', name: 'dates', text: capitalizeFirst(datesText) },
    { icon: 'anchor', name: 'port', text: post.port },
    {
      icon: 'account-multiple-outline',
      name: 'places',
      text: t('crew.placeCount', { count: post.places })
    }
  ]

  return (
    <>
      <View style={tw`gap-1`}>
        <Text variant="overline" color="accent">
          {t(`crew.types.${post.type}`)}
        </Text>
        <Text variant="headline" role="heading">
          {post.title}
        </Text>
        <View style={tw`mb-1 mt-2 flex-row items-center gap-3`}>
          <Avatar name={post.author.displayName} />
          <View style={tw`flex-1`}>
            <Text variant="bodyStrong">{post.author.displayName}</Text>
            <Text variant="small" color="textMuted">
              {t('crew.detail.posted', { age })}
            </Text>
          </View>
        </View>
      </View>
      <Card style={tw`gap-3`}>
        {facts.map(({ icon, name, text }) => (
          <View key={name} accessible style={tw`flex-row items-center gap-3`}>
            <View
              style={tw`h-10 w-10 items-center justify-center rounded-thumbnail bg-primary-container`}
            >
              <Icon name={icon} size={22} color="onPrimaryContainer" />
            </View>
            <View style={tw`flex-1`}>
              <Text variant="small" color="textMuted">
                {t(`crew.fields.${name}`)}
              </Text>
              <Text variant="bodyStrong">{text}</Text>
            </View>
          </View>
        ))}
      </Card>
      {Boolean(post.description) && (
        <Card title={t('crew.fields.description')}>
          <Text selectable>{post.description}</Text>
        </Card>
      )}
    </>
  )
}
