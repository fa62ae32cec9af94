import { useNavigation } from '@react-navigation/native'

import { useOpenThreadMutation } from '../../store'
import { useFeedback, useMemberGate } from '../../ui'

/** Returns `contactPoster({ subjectType, subjectId })`, which opens the conversation. */
export function useContactPoster() {
  const navigation = useNavigation()
  const { runAsMember } = useMemberGate()
  const { showError } = useFeedback()
  const [openThread] = useOpenThreadMutation()

  async function openConversation(threadInput) {
    const { data: thread, error } = await openThread({ threadInput })
    if (error) showError(error)
    else navigation.navigate('Conversation', { threadId: thread.id })
  }

  return (threadInput) => runAsMember(() => openConversation(threadInput))
}
