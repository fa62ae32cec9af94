export const moderationRoutes = {}

export const useModerationActions = () => ({ reportItem: () => {}, blockUser: () => {} })
