import { View } from 'react-native'

import { useTheme } from '../../../styles'
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  OfflineHint,
  QueryList,
  QueryView
} from '../../../ui'
import { useNewPostAction } from '../useNewPostAction'
import { CrewPostCard } from './CrewPostCard'
import { CrewPostSkeleton } from './CrewPostSkeleton'

export function CrewPostList({ query, posts, isOwnList = false, emptyTitle, emptyMessage }) {
  const { tw } = useTheme()
  const newPostAction = useNewPostAction()
  const topPadding = isOwnList && tw`pt-4`

  const renderList = () => (
    <QueryList
      query={query}
      items={posts}
      renderItem={({ item }) => <CrewPostCard post={item} isOwnList={isOwnList} />}
      contentContainerStyle={[topPadding, { paddingBottom: FLOATING_BUTTON_CLEARANCE }]}
      empty={
        <EmptyState
          icon="account-group-outline"
          title={emptyTitle}
          message={emptyMessage}
          action={newPostAction}
        />
      }
    />
  )

  return (
    <>
      <View style={tw`flex-1`}>
        {/* The compact error state keeps its button clear of the floating one on a small phone. */}
        <QueryView
          isCompact
          query={query}
          skeleton={<CrewPostSkeleton cardCount={4} style={topPadding} />}
        >
          {renderList}
        </QueryView>
        {posts?.length !== 0 && <FloatingButton {...newPostAction} />}
      </View>
      <OfflineHint style={tw`border-t border-divider bg-surface px-4 py-2`} />
    </>
  )
}
