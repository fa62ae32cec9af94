import { useEffect, useEffectEvent, useState } from 'react'

import {
  api,
  useCachedQuery,
  useIsScreenActive,
  useListMessagesQuery,
  useMarkThreadReadMutation,
  usePagedQuery
} from '../../store'
import { useConnection } from './ConnectionContext'

// The poll reveals a message whose event was lost between two server processes.
const THREAD_POLLING_INTERVAL_MS = 30_000
const CATCH_UP_RETRY_INTERVAL_MS = 5000
const CATCH_UP_PAGE_SIZE = 100

/** Joins the thread on each connection, and returns the newest sequence that the server named. */
function useThreadJoin(threadId) {
  const connection = useConnection()
  const [acknowledgement, setAcknowledgement] = useState(null)
  useEffect(() => {
    // A failed join needs no retry: the thread query supplies the same sequence.
    connection?.request('thread:join', { threadId }).then(setAcknowledgement, () => {})
  }, [connection, threadId])
  return acknowledgement?.lastSequence ?? 0
}

/** Fetches the messages between the cached history and `targetSequence`, until none is missing. */
function useCatchUp(threadId, targetSequence, isActive) {
  const { currentData } = api.endpoints.listMessagePages.useInfiniteQueryState({ threadId })
  const syncedSequence = currentData?.pages[0].lastSequence
  useListMessagesQuery(
    { threadId, after: syncedSequence, limit: CATCH_UP_PAGE_SIZE },
    {
      skip: !isActive || syncedSequence === undefined || syncedSequence >= targetSequence,
      pollingInterval: CATCH_UP_RETRY_INTERVAL_MS
    }
  )
  return syncedSequence
}

/** New messages need a loaded history, so a failed one is retried whenever the server answers. */
function useHistoryRetry(historyQuery, threadFetchTime) {
  const retryIfFailed = useEffectEvent(() => {
    if (historyQuery.error) historyQuery.refetch()
  })
  useEffect(() => {
    retryIfFailed()
  }, [threadFetchTime])
}

function useReadMarker(thread, syncedSequence, isActive) {
  const [markThreadRead] = useMarkThreadReadMutation()
  const threadId = thread?.id
  const hasUnread = thread?.unreadCount > 0 && syncedSequence > thread.lastReadSequence
  useEffect(() => {
    if (isActive && hasUnread) {
      markThreadRead({ threadId, readMarkerInput: { sequence: syncedSequence } })
    }
  }, [isActive, hasUnread, threadId, syncedSequence, markThreadRead])
}

/** Loads a thread and its history, keeps the history free of gaps, and marks it as read. */
export function useConversation(threadId) {
  const isActive = useIsScreenActive()
  const threadQuery = useCachedQuery(
    api.endpoints.getThread,
    { threadId },
    { pollingInterval: THREAD_POLLING_INTERVAL_MS }
  )
  const historyQuery = usePagedQuery(api.endpoints.listMessagePages, { threadId })
  const thread = threadQuery.data

  const targetSequence = Math.max(useThreadJoin(threadId), thread?.lastSequence ?? 0)
  const syncedSequence = useCatchUp(threadId, targetSequence, isActive)
  useHistoryRetry(historyQuery, threadQuery.savedAt)
  useReadMarker(thread, syncedSequence, isActive)

  return { threadQuery, historyQuery }
}
