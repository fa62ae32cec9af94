import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useSelector } from 'react-redux'

import { api, selectUserId, useCachedQuery } from '../../store'
import { useTheme } from '../../styles'
import { Card, QueryView, Screen, useRefreshControl } from '../../ui'
import { ModerationRows } from '../listings'
import { ContactButton } from '../messages'
import { CrewPostDetails } from './components/CrewPostDetails'
import { CrewPostOwnerBar } from './components/CrewPostOwnerBar'
import { CrewPostSkeleton } from './components/CrewPostSkeleton'
import { StatusNotice } from './components/StatusNotice'

export function CrewPostScreen({ route }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const userId = useSelector(selectUserId)
  const query = useCachedQuery(api.endpoints.getCrewPost, { postId: route.params.postId })
  const refreshControl = useRefreshControl(query)
  const post = query.data
  const isOwner = post?.userId === userId
  const contactButton = post && <ContactButton subjectType="crew" subjectId={post.id} />
  const footer = isOwner ? <CrewPostOwnerBar post={post} /> : contactButton

  return (
    <Screen title={t('crew.detail.title')} query={query} footer={footer}>
      <QueryView query={query} skeleton={<CrewPostSkeleton cardCount={2} style={tw`pt-4`} />}>
        {() => (
          <ScrollView refreshControl={refreshControl} contentContainerStyle={tw`gap-3 p-4`}>
            {isOwner && <StatusNotice post={post} />}
            <CrewPostDetails post={post} />
            {!isOwner && (
              <Card style={tw`border-b-0 p-0`}>
                <ModerationRows
                  targetType="crew"
                  targetId={post.id}
                  author={post.author}
                  labels={{
                    reportListing: t('crew.detail.reportPost'),
                    reportAuthor: t('crew.detail.reportMember'),
                    blockAuthor: t('crew.detail.blockMember')
                  }}
                />
              </Card>
            )}
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  )
}
