import { MODAL_OPTIONS } from '../../ui'
import { AdEditorScreen } from './AdEditorScreen'
import { AdScreen } from './AdScreen'
import { MyAdsScreen } from './MyAdsScreen'

export { MarketPane } from './MarketPane'
export { useAdFormat } from './useAdFormat'
export { useMarketFeed } from './useMarketFeed'
export { useMyAdCount } from './useMyAdCount'

export const marketRoutes = {
  Ad: { screen: AdScreen, linking: 'ads/:adId' },
  AdEditor: { screen: AdEditorScreen, linking: 'ad-editor/:adId?', options: MODAL_OPTIONS },
  MyAds: { screen: MyAdsScreen, linking: 'my-ads' }
}
