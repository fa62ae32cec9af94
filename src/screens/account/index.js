export { MySpaceScreen } from './MySpaceScreen'

export const accountRoutes = {}

export const AccountSync = () => null
