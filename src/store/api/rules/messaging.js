import { createPagedEndpoint } from '../createPagedEndpoint'
import { api } from '../generated/endpoints'

const HISTORY_PAGE_SIZE = 40

export const messagingApi = api.injectEndpoints({
  endpoints: (build) => ({
    listThreadPages: createPagedEndpoint(build, {
      getRequest: () => ({ url: '/threads' }),
      providesTags: ['threads']
    }),
    listMessagePages: createPagedEndpoint(build, {
      getRequest: ({ threadId }) => ({
        url: `/threads/${encodeURIComponent(threadId)}/messages`,
        params: { limit: HISTORY_PAGE_SIZE }
      }),
      providesTags: ['messages']
    })
  })
})

/**
 * Adds `messages`, the visible ones in the sequence range (`after`, `through`], to a cached history.
 * The first page's `lastSequence` marks how far the history has no gap, so it advances only when
 * the range adjoins it.
 */
function mergeIntoHistory(threadId, { messages, after, through }) {
  return api.util.updateQueryData('listMessagePages', { threadId }, ({ pages: [firstPage] }) => {
    const knownIds = new Set(firstPage.items.map((message) => message.id))
    const newMessages = messages.filter(
      (message) => message.sequence > firstPage.lastSequence && !knownIds.has(message.id)
    )
    firstPage.items.push(...newMessages)
    firstPage.items.sort((first, second) => second.sequence - first.sequence)
    if (after <= firstPage.lastSequence) {
      firstPage.lastSequence = Math.max(firstPage.lastSequence, through)
    }
  })
}

/** Refetches the thread list, the open thread and the unread total. */
export const refreshThreads = () => api.util.invalidateTags(['threads'])

export function addMessageToHistory(message) {
  const { threadId, sequence } = message
  return mergeIntoHistory(threadId, { messages: [message], after: sequence - 1, through: sequence })
}

api.enhanceEndpoints({
  endpoints: {
    // The app calls this endpoint only with `after`, to fetch what the socket missed.
    listMessages: {
      keepUnusedDataFor: 0,
      async onQueryStarted({ threadId, after }, { dispatch, queryFulfilled }) {
        const { data: page } = await queryFulfilled.catch(() => ({}))
        if (!page) return
        const through = page.nextCursor ? page.items.at(-1).sequence : page.lastSequence
        dispatch(mergeIntoHistory(threadId, { messages: page.items, after, through }))
      }
    }
  }
})
