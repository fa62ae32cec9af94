export const messagesRoutes = {}

export const MessagingProvider = ({ children }) => children

export const useUnreadCount = () => 0

export const useContactPoster = () => () => {}
