export const conditionsRoutes = {}

export const ConditionReportList = () => null
