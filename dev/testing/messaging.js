import { act } from '@testing-library/react-native'

import { createRealtime } from '../fakes/realtime'
import { advanceTime, createPage, renderApp, TEST_MEMBER } from '.'

export const PEER = { id: 'member2', displayName: 'Marco T.' }
const THREAD = {
  id: 'thread1',
  subjectType: 'crew',
  subjectId: 'post1',
  peer: PEER,
  subject: {
    title: 'Bow and trimmer',
    isAvailable: true,
    fromDate: '2027-01-16',
    toDate: '2027-01-17'
  },
  lastMessage: null,
  canSend: true
}

export const createMessage = (sequence, overrides) => ({
  id: `message${sequence}`,
  threadId: THREAD.id,
  senderId: PEER.id,
  sequence,
  text: `Text ${sequence}`,
  sentAt: '2027-01-10T09:00:00Z',
  idempotencyKey: null,
  ...overrides
})

/** Serves one thread whose stored messages are the mutable array `messages`. */
function createThreadServer(messages, threadOverrides) {
  let lastReadSequence = 0
  const countUnread = () => messages.length - lastReadSequence
  const describeThread = () => ({
    ...THREAD,
    lastMessage: messages.at(-1) ?? null,
    lastSequence: messages.length,
    lastReadSequence,
    unreadCount: countUnread(),
    ...threadOverrides
  })
  const routes = {
    'GET /me/unread-count': () => ({ count: countUnread() }),
    'GET /threads': () => createPage([describeThread()]),
    'GET /threads/thread1': describeThread,
    'GET /threads/thread1/messages': ({ params }) => ({
      ...createPage(params.after ? messages.slice(Number(params.after)) : messages.toReversed()),
      lastSequence: messages.length
    }),
    'PUT /threads/thread1/read': ({ body }) => {
      lastReadSequence = body.sequence
    }
  }
  const realtime = createRealtime({
    'thread:join': () => ({ lastSequence: messages.length }),
    'message:send': ({ text, idempotencyKey }) => {
      const overrides = { text, idempotencyKey, senderId: TEST_MEMBER.id }
      messages.push(createMessage(messages.length + 1, overrides))
      return { message: messages.at(-1) }
    }
  })
  return { routes, realtime }
}

export async function renderMessaging({
  path = 'threads/thread1',
  messages = [],
  thread,
  routes
} = {}) {
  const { routes: threadRoutes, realtime } = createThreadServer(messages, thread)
  const server = await renderApp({
    path,
    user: TEST_MEMBER,
    routes: { ...threadRoutes, ...routes },
    services: { realtime }
  })
  await act(async () => realtime.connect())
  await advanceTime(100)

  async function deliverMessage(message) {
    messages.push(message)
    await act(async () => realtime.options.handlers.onMessage(message))
  }
  return { server, realtime, deliverMessage }
}
