export { NewsScreen } from './NewsScreen'

export const newsRoutes = {}

export const useFavouriteCount = () => undefined
