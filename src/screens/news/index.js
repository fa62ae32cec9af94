import { ArticleScreen } from './ArticleScreen'
import { FavouritesScreen } from './FavouritesScreen'
import { NewsSearchScreen } from './NewsSearchScreen'
import { NewsstandScreen } from './NewsstandScreen'
import { PlayerScreen } from './PlayerScreen'
import { ReaderScreen } from './ReaderScreen'
import { VideosScreen } from './VideosScreen'

export { useFavouriteCount } from './hooks/useFavourites'
export { useOpenLink } from './hooks/useOpenLink'
export { NewsScreen } from './NewsScreen'

const PLAYER_OPTIONS = { animation: 'fade', orientation: 'all', autoHideHomeIndicator: true }
// iOS 26 starts the back swipe anywhere on the screen, where it would compete with page turns.
const READER_OPTIONS = { fullScreenGestureEnabled: false }

export const newsRoutes = {
  Article: { screen: ArticleScreen, linking: 'articles/:articleId' },
  NewsSearch: { screen: NewsSearchScreen, linking: 'search' },
  Videos: { screen: VideosScreen, linking: 'videos' },
  Player: { screen: PlayerScreen, linking: 'videos/:videoId', options: PLAYER_OPTIONS },
  Newsstand: { screen: NewsstandScreen, linking: 'editions' },
  Reader: { screen: ReaderScreen, linking: 'editions/:editionId', options: READER_OPTIONS },
  Favourites: { screen: FavouritesScreen, linking: 'favourites' }
}
