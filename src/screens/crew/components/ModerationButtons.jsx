import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useTheme } from '../../../styles'
import { Card, ListRow } from '../../../ui'
import { useModerationActions } from '../../moderation'

export function ModerationButtons({ post }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const { reportItem, blockUser } = useModerationActions()

  async function handleBlock() {
    if (await blockUser(post.author)) navigation.goBack()
  }

  return (
    <Card style={tw`border-b-0 p-0`}>
      <ListRow
        icon="flag-outline"
        title={t('crew.detail.reportPost')}
        onPress={() => reportItem({ targetType: 'crew', targetId: post.id })}
      />
      <ListRow
        icon="account-alert-outline"
        title={t('crew.detail.reportMember')}
        onPress={() => reportItem({ targetType: 'user', targetId: post.userId })}
      />
      <ListRow
        isDestructive
        icon="account-cancel-outline"
        title={t('crew.detail.blockMember')}
        trailing={null}
        onPress={handleBlock}
      />
    </Card>
  )
}
