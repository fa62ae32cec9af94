import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Avatar, Text, useFormat } from '../../../ui'

export function ProfileHeader({ user }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatTime } = useFormat()
  return (
    <View style={tw`flex-row items-center gap-4 px-4 py-1`}>
      <Avatar name={user.displayName} size={60} />
      <View style={tw`flex-1`}>
        <Text variant="headline" numberOfLines={2}>
          {user.displayName ?? user.email}
        </Text>
        <Text variant="small" color="textMuted">
          {t('account.mySpace.memberSince', { date: formatTime(user.createdAt, 'MMMM yyyy') })}
        </Text>
      </View>
    </View>
  )
}
