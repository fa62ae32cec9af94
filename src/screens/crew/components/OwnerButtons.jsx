import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsOnline, useCloseCrewPostMutation, useReopenCrewPostMutation } from '../../../store'
import { useTheme } from '../../../styles'
import { Button, OfflineHint, SubmitButton, useFeedback } from '../../../ui'

export function OwnerButtons({ post }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const isOnline = useSelector(selectIsOnline)
  const { showError, showMessage } = useFeedback()
  const [closePost, closeResult] = useCloseCrewPostMutation()
  const [reopenPost, reopenResult] = useReopenCrewPostMutation()
  const isOpen = post.status === 'active'

  async function handleReopen() {
    const { error } = await reopenPost({ postId: post.id })
    if (error) showError(error)
    else showMessage(t('crew.owner.reopened'))
  }

  async function handleClose() {
    const { error } = await closePost({ postId: post.id })
    if (error) showError(error)
    else showMessage(t('crew.owner.closed'), { label: t('common.undo'), onPress: handleReopen })
  }

  if (post.hasEnded) {
    return (
      <SubmitButton
        icon="repeat"
        label={t('crew.owner.postAgain')}
        onPress={() => navigation.navigate('CrewPostEditor', { templateId: post.id })}
      />
    )
  }
  return (
    <>
      <OfflineHint />
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          variant="tonal"
          icon="pencil-outline"
          label={t('common.edit')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('CrewPostEditor', { postId: post.id })}
          style={tw`grow`}
        />
        <Button
          icon={isOpen ? 'check' : 'restore'}
          label={t(isOpen ? 'crew.owner.close' : 'crew.owner.reopen')}
          disabled={!isOnline}
          isLoading={closeResult.isLoading || reopenResult.isLoading}
          onPress={isOpen ? handleClose : handleReopen}
          style={tw`grow`}
        />
      </View>
    </>
  )
}
