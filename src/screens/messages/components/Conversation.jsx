import { useTranslation } from 'react-i18next'

import { QueryView, Screen } from '../../../ui'
import { useConversation } from '../useConversation'
import { Composer } from './Composer'
import { ConversationMenu } from './ConversationMenu'
import { ConversationSkeleton } from './ConversationSkeleton'
import { MessageList } from './MessageList'
import { SubjectHeader } from './SubjectHeader'

export function Conversation({ threadId }) {
  const { t } = useTranslation()
  const { threadQuery, historyQuery } = useConversation(threadId)
  const thread = threadQuery.data

  if (!thread) {
    return (
      <Screen title={t('messages.title')}>
        <QueryView query={threadQuery} skeleton={<ConversationSkeleton />} />
      </Screen>
    )
  }
  return (
    <Screen
      title={thread.peer.displayName ?? t('common.deletedMember')}
      query={threadQuery}
      actions={thread.peer.displayName && <ConversationMenu peer={thread.peer} />}
      footer={<Composer thread={thread} />}
    >
      <SubjectHeader thread={thread} />
      <QueryView query={historyQuery} skeleton={<ConversationSkeleton />}>
        {() => <MessageList thread={thread} historyQuery={historyQuery} />}
      </QueryView>
    </Screen>
  )
}
