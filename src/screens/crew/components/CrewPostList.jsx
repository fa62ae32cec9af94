import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { cacheCrewPost } from '../../../store'
import { useTheme } from '../../../styles'
import { ListingList } from '../../listings'
import { CrewPostCard } from './CrewPostCard'
import { CrewPostSkeleton } from './CrewPostSkeleton'

export function CrewPostList({ query, posts, isOwnList = false, emptyTitle }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const topPadding = isOwnList && tw`pt-4`

  function openPost(post) {
    dispatch(cacheCrewPost(post, query.savedAt))
    navigation.navigate('CrewPost', { postId: post.id })
  }

  return (
    <ListingList
      query={query}
      items={posts}
      postLabel={t('crew.newPost')}
      editorRouteName="CrewPostEditor"
      empty={{ icon: 'account-group-outline', title: emptyTitle, message: t('crew.empty.message') }}
      skeleton={<CrewPostSkeleton cardCount={4} style={topPadding} />}
      contentStyle={topPadding}
      renderItem={({ item }) => (
        <CrewPostCard post={item} isOwnList={isOwnList} onPress={() => openPost(item)} />
      )}
    />
  )
}
