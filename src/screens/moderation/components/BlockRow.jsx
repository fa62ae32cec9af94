import { useTranslation } from 'react-i18next'

import { api } from '../../../store'
import { Avatar, Button, ListRow, useFeedback, useFormat, useMemberGate } from '../../../ui'

export function BlockRow({ block }) {
  const { t } = useTranslation()
  const { formatTime } = useFormat()
  const { showError, showMessage } = useFeedback()
  const { runAsMember } = useMemberGate()
  const [blockUser] = api.endpoints.blockUser.useMutation()
  const [unblockUser, { isLoading }] = api.endpoints.unblockUser.useMutation()
  const { blockedId, blockedUser, createdAt } = block
  const name = blockedUser.displayName ?? t('common.deletedMember')

  const restoreBlock = () => blockUser({ blockInput: { blockedId } }).unwrap().catch(showError)

  async function removeBlock() {
    const { error } = await unblockUser({ blockedId })
    const undoAction = { label: t('common.undo'), onPress: () => runAsMember(restoreBlock) }
    if (error) showError(error)
    else showMessage(t('moderation.blocks.unblocked', { name }), undoAction)
  }

  return (
    <ListRow
      leading={<Avatar name={blockedUser.displayName} />}
      title={name}
      description={t('moderation.blocks.since', { date: formatTime(createdAt, 'd MMM yyyy') })}
      trailing={
        <Button
          variant="tonal"
          label={t('moderation.blocks.unblock')}
          aria-label={t('moderation.blocks.unblockName', { name })}
          isLoading={isLoading}
          onPress={() => runAsMember(removeBlock)}
        />
      }
    />
  )
}
