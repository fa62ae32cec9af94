import { MODAL_OPTIONS } from '../../ui'
import { CrewPostEditorScreen } from './CrewPostEditorScreen'
import { CrewPostScreen } from './CrewPostScreen'
import { MyCrewPostsScreen } from './MyCrewPostsScreen'

export { CrewPane } from './CrewPane'
export { useCrewFeed } from './useCrewFeed'
export { useMyCrewPostCount } from './useMyCrewPostCount'

export const crewRoutes = {
  CrewPost: { screen: CrewPostScreen, linking: 'crew-posts/:postId' },
  CrewPostEditor: {
    screen: CrewPostEditorScreen,
    linking: 'crew-post-editor',
    options: MODAL_OPTIONS
  },
  MyCrewPosts: { screen: MyCrewPostsScreen, linking: 'my-crew-posts' }
}
