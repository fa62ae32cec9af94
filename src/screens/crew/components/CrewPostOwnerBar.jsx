import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { api } from '../../../store'
import { OwnerActionBar, useOwnerRequests } from '../../listings'
import { getCrewPostDraftKey } from '../crewPostDraft'
import { getOwnerActionNames } from '../crewPostStates'

export function CrewPostOwnerBar({ post, isCompact = false }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { closeCrewPost, deleteCrewPost, reopenCrewPost } = api.endpoints
  const postId = post.id
  const { sendRequest, confirmAndDelete, isPending } = useOwnerRequests({
    listingId: postId,
    draftKey: getCrewPostDraftKey(postId),
    isDetailScreen: !isCompact
  })

  const reopenPost = () => sendRequest(reopenCrewPost, { postId }, t('crew.owner.reopened'))

  const actionByName = {
    close: {
      icon: 'check-circle-outline',
      label: t('crew.owner.close'),
      onRun: () => sendRequest(closeCrewPost, { postId }, t('crew.owner.closed'), reopenPost)
    },
    reopen: { icon: 'restore', label: t('crew.owner.reopen'), onRun: reopenPost },
    postAgain: {
      icon: 'autorenew',
      label: t('crew.owner.postAgain'),
      onRun: () => navigation.navigate('CrewPostEditor', { templateId: postId })
    },
    edit: { onRun: () => navigation.navigate('CrewPostEditor', { postId }) },
    delete: {
      onRun: () =>
        confirmAndDelete(
          deleteCrewPost,
          { postId },
          {
            title: t('crew.owner.deleteTitle'),
            message: t('crew.owner.deleteMessage'),
            successMessage: t('crew.owner.deleted')
          }
        )
    }
  }

  return (
    <OwnerActionBar
      title={post.title}
      actionNames={getOwnerActionNames(post)}
      actionByName={actionByName}
      isPending={isPending}
      isCompact={isCompact}
    />
  )
}
