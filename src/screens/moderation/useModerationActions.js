import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { api } from '../../store'
import { useFeedback, useMemberGate } from '../../ui'

/**
 * Returns:
 * - `reportItem({ targetType, targetId })`: opens the report form
 * - `blockUser({ id, displayName })`: asks for confirmation; resolves to true once blocked
 */
export function useModerationActions() {
  const { t } = useTranslation()
  const { askConfirmation, showError, showMessage } = useFeedback()
  const { runAsMember } = useMemberGate()
  const navigation = useNavigation()
  const [createBlock] = api.endpoints.blockUser.useMutation()

  async function confirmAndBlock({ id, displayName }) {
    const name = displayName ?? t('common.deletedMember')
    const isConfirmed = await askConfirmation({
      title: t('moderation.block.title', { name }),
      message: t('moderation.block.message'),
      confirmLabel: t('moderation.block.confirm'),
      isDestructive: true
    })
    if (!isConfirmed) return false

    const { error } = await createBlock({ blockInput: { blockedId: id } })
    if (error) showError(error)
    else showMessage(t('moderation.block.done', { name }))
    return !error
  }

  return {
    reportItem: ({ targetType, targetId }) =>
      runAsMember(() => navigation.navigate('Report', { targetType, targetId })),
    blockUser: (user) =>
      new Promise((resolve) =>
        runAsMember(
          () => resolve(confirmAndBlock(user)),
          () => resolve(false)
        )
      )
  }
}
