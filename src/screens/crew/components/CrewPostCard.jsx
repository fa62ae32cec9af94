import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Avatar, Card, Icon, Text, Touchable, useFormat } from '../../../ui'
import { CrewPostOwnerBar } from './CrewPostOwnerBar'
import { StatusNotice } from './StatusNotice'
import { StatusTag } from './StatusTag'

export function CrewPostCard({ post, isOwnList, onPress }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatDateRange } = useFormat()

  const facts = [
    { icon: 'calendar-month-outline', text: formatDateRange(post.fromDate, post.toDate) },
    { icon: 'anchor', text: post.port },
    { icon: 'account-multiple-outline', text: t('crew.placeCount', { count: post.places }) }
  ]

  return (
    <Card style={tw`mx-4 mb-3 p-0`}>
      <Touchable onPress={onPress} style={tw.style('p-4', isOwnList && 'pb-1')}>
        <View style={tw`flex-row items-center justify-between gap-2`}>
          <Text variant="overline" color="accent" style={tw`shrink`}>
            {t(`crew.types.${post.type}`)}
          </Text>
          {isOwnList && <StatusTag post={post} />}
        </View>
        <Text variant="subtitle" style={tw`mt-1`}>
          {post.title}
        </Text>
        <View style={tw`mt-2 flex-row flex-wrap gap-x-4 gap-y-1`}>
          {facts.map(({ icon, text }) => (
            <View key={icon} style={tw`max-w-full flex-row items-center gap-1.5`}>
              <Icon name={icon} size={16} />
              <Text variant="small" color="textMuted" style={tw`shrink`}>
                {text}
              </Text>
            </View>
          ))}
        </View>
        {post.status === 'hidden' && <StatusNotice post={post} style={tw`mt-3`} />}
        {!isOwnList && (
          <View style={tw`mt-3 flex-row items-center gap-2`}>
            <Avatar name={post.author.displayName} size={28} />
            <Text variant="small" numberOfLines={1} style={tw`shrink`}>
              {post.author.displayName}
            </Text>
          </View>
        )}
      </Touchable>
      {isOwnList && <CrewPostOwnerBar post={post} isCompact />}
    </Card>
  )
}
