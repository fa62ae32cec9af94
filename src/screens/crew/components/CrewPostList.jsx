import { View } from 'react-native'

import { useTheme } from '../../../styles'
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  OfflineHint,
  QueryList
} from '../../../ui'
import { useNewPostAction } from '../useNewPostAction'
import { CrewPostCard } from './CrewPostCard'
import { CrewPostSkeleton } from './CrewPostSkeleton'

export function CrewPostList({ query, posts, isOwnList = false, emptyTitle, emptyMessage }) {
  const { tw } = useTheme()
  const newPostAction = useNewPostAction()

  return (
    <>
      <View style={tw`flex-1`}>
        <QueryList
          query={query}
          items={posts}
          renderItem={({ item }) => <CrewPostCard post={item} isOwnList={isOwnList} />}
          contentContainerStyle={[
            isOwnList && tw`pt-4`,
            { paddingBottom: FLOATING_BUTTON_CLEARANCE }
          ]}
          skeleton={<CrewPostSkeleton cardCount={4} style={isOwnList && tw`pt-4`} />}
          empty={
            <EmptyState
              icon="account-group-outline"
              title={emptyTitle}
              message={emptyMessage}
              action={newPostAction}
            />
          }
        />
        {/* It would cover the button of the empty state or of the error state. */}
        {posts?.length > 0 && <FloatingButton {...newPostAction} />}
      </View>
      <OfflineHint style={tw`border-t border-divider bg-surface px-4 py-2`} />
    </>
  )
}
