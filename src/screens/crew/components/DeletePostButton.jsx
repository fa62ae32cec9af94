import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useDeleteCrewPostMutation } from '../../../store'
import { Button, useFeedback, useMemberGate } from '../../../ui'

export function DeletePostButton({ post }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { runAsMember } = useMemberGate()
  const { askConfirmation, showError, showMessage } = useFeedback()
  const [deletePost, { isLoading }] = useDeleteCrewPostMutation()

  async function handleDelete() {
    const isConfirmed = await askConfirmation({
      title: t('crew.owner.deleteTitle'),
      message: t('crew.owner.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true
    })
    if (!isConfirmed) return
    const { error } = await deletePost({ postId: post.id })
    if (error) return showError(error)
    showMessage(t('crew.owner.deleted'))
    navigation.goBack()
  }

  return (
    <Button
      variant="dangerText"
      icon="trash-can-outline"
      label={t('crew.owner.delete')}
      isLoading={isLoading}
      onPress={() => runAsMember(handleDelete)}
    />
  )
}
