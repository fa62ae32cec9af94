import { SpotDetailScreen } from './SpotDetailScreen'
import { SpotRankingScreen } from './SpotRankingScreen'

export { HomeSpotStrip } from './HomeSpotStrip'
export { WindScreen } from './WindScreen'

export const windRoutes = {
  Spots: { screen: SpotRankingScreen, linking: 'spots' },
  Spot: { screen: SpotDetailScreen, linking: 'spots/:spotId' }
}
