export const alertsRoutes = {}

export const PushListener = () => null

export const useAlertCount = () => undefined
