import { SeaWeekScreen } from './SeaWeekScreen'

export { ActiveWarningBanner } from './ActiveWarningBanner'
export { SeaPrefetcher } from './SeaPrefetcher'
export { SeaScreen } from './SeaScreen'

export const seaRoutes = {
  SeaWeek: { screen: SeaWeekScreen, linking: 'ports/:portId/week' }
}
