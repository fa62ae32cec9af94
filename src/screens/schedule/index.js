import { EventScreen } from './EventScreen'
import { MySeasonScreen } from './MySeasonScreen'

export { ScheduleScreen } from './ScheduleScreen'
export { useSeasonCount } from './useSeason'

export const scheduleRoutes = {
  Event: { screen: EventScreen, linking: 'events/:eventId' },
  MySeason: { screen: MySeasonScreen, linking: 'my-season' }
}
