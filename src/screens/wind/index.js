export { WindScreen } from './WindScreen'

export const windRoutes = {}

export const HomeSpotStrip = () => null
