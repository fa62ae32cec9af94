import { useNavigation } from '@react-navigation/native'

import { ListRow } from '../../ui'
import { useModerationActions } from '../moderation'

/** `labels` holds `reportListing`, `reportAuthor` and `blockAuthor`. */
export function ModerationRows({ targetType, targetId, author, labels }) {
  const navigation = useNavigation()
  const { reportItem, blockUser } = useModerationActions()

  async function handleBlock() {
    if ((await blockUser(author)) && navigation.isFocused()) navigation.goBack()
  }

  return (
    <>
      <ListRow
        icon="flag-outline"
        title={labels.reportListing}
        onPress={() => reportItem({ targetType, targetId })}
      />
      <ListRow
        icon="account-alert-outline"
        title={labels.reportAuthor}
        onPress={() => reportItem({ targetType: 'user', targetId: author.id })}
      />
      <ListRow
        isDestructive
        icon="account-cancel-outline"
        title={labels.blockAuthor}
        trailing={null}
        onPress={handleBlock}
      />
    </>
  )
}
