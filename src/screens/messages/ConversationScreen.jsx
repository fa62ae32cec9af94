import { useSelector } from 'react-redux'

import { selectUserId } from '../../store'
import { Conversation } from './components/Conversation'
import { SignedOutMessages } from './components/SignedOutMessages'

export function ConversationScreen({ route }) {
  const { threadId } = route.params
  const userId = useSelector(selectUserId)
  return userId ? <Conversation key={threadId} threadId={threadId} /> : <SignedOutMessages />
}
