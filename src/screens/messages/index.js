import { ConversationScreen } from './ConversationScreen'
import { ThreadsScreen } from './ThreadsScreen'

export { ContactButton } from './ContactButton'
export { MessagingProvider } from './MessagingProvider'
export { useUnreadCount } from './useUnreadCount'

export const messagesRoutes = {
  Threads: { screen: ThreadsScreen, linking: 'threads' },
  Conversation: { screen: ConversationScreen, linking: 'threads/:threadId' }
}
