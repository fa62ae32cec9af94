export const crewRoutes = {}

export const CrewPane = () => null

export const useMyCrewPostCount = () => undefined
