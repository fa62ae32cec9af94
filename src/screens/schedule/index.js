export { ScheduleScreen } from './ScheduleScreen'

export const scheduleRoutes = {}

export const useSeasonCount = () => undefined
