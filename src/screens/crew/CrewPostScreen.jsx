import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useSelector } from 'react-redux'

import { api, selectUserId, useCachedQuery } from '../../store'
import { useTheme } from '../../styles'
import { QueryView, Screen, useRefreshControl } from '../../ui'
import { ContactButton } from './components/ContactButton'
import { CrewPostDetails } from './components/CrewPostDetails'
import { CrewPostSkeleton } from './components/CrewPostSkeleton'
import { DeletePostButton } from './components/DeletePostButton'
import { ModerationButtons } from './components/ModerationButtons'
import { OwnerButtons } from './components/OwnerButtons'
import { StatusNotice } from './components/StatusNotice'

export function CrewPostScreen({ route }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const userId = useSelector(selectUserId)
  const query = useCachedQuery(api.endpoints.getCrewPost, { postId: route.params.postId })
  const refreshControl = useRefreshControl(query)
  const post = query.data
  const isOwner = post?.userId === userId

  function renderFooter() {
    if (!post || post.status === 'hidden') return null
    return isOwner ? <OwnerButtons post={post} /> : <ContactButton post={post} />
  }

  return (
    <Screen title={t('crew.detail.title')} query={query} footer={renderFooter()}>
      <QueryView query={query} skeleton={<CrewPostSkeleton cardCount={2} style={tw`pt-4`} />}>
        {() => (
          <ScrollView refreshControl={refreshControl} contentContainerStyle={tw`gap-3 p-4`}>
            {isOwner && <StatusNotice post={post} />}
            <CrewPostDetails post={post} />
            {isOwner ? <DeletePostButton post={post} /> : <ModerationButtons post={post} />}
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  )
}
