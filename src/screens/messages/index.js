import { ConversationScreen } from './ConversationScreen'
import { ThreadsScreen } from './ThreadsScreen'

export { MessagingProvider } from './MessagingProvider'
export { useContactPoster } from './useContactPoster'
export { useUnreadCount } from './useUnreadCount'

export const messagesRoutes = {
  Threads: { screen: ThreadsScreen, linking: 'threads' },
  Conversation: { screen: ConversationScreen, linking: 'threads/:threadId' }
}
