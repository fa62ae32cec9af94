export { SeaScreen } from './SeaScreen'

export const seaRoutes = {}

export const ActiveWarningBanner = () => null
