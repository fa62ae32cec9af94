export const marketRoutes = {}

export const MarketPane = () => null

export const useMyAdCount = () => undefined
