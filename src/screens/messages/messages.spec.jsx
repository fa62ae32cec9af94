import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import { AppState, FlatList } from 'react-native'

import { createRealtime } from '../../../dev/fakes/realtime'
import {
  advanceTime,
  createErrorResponse,
  createPage,
  renderApp,
  setOnline,
  TEST_MEMBER
} from '../../../dev/testing'

const PEER = { id: 'member2', displayName: 'Marco T.' }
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

const createMessage = (sequence, overrides) => ({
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

async function renderMessaging({ path = 'threads/thread1', messages = [], thread, routes } = {}) {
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

const getInput = () => screen.getByLabelText('Message')
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }))
const getTextsNewestFirst = () => screen.getAllByText(/^Text \d/).map((text) => text.props.children)
const getSentPayloads = (realtime) =>
  realtime.requests.filter(({ event }) => event === 'message:send').map(({ payload }) => payload)

async function sendText(text) {
  fireEvent.changeText(getInput(), text)
  await pressButton('Send')
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-10T12:00:00Z')))

describe('the socket', () => {
  it('is not opened for a visitor', async () => {
    const realtime = createRealtime()

    await renderApp({ services: { realtime } })

    expect(realtime.options).toBeNull()
  })

  it('is closed in the background', async () => {
    const { realtime } = await renderMessaging({ path: 'threads' })

    await act(async () => {
      for (const [event, listener] of AppState.addEventListener.mock.calls) {
        if (event === 'change') listener('background')
      }
    })

    expect(realtime.options).toBeNull()
  })

  it('ends the session when its token is refused', async () => {
    const { realtime } = await renderMessaging({ path: 'threads' })

    await act(async () => realtime.options.handlers.onUnauthorized())

    expect(realtime.options).toBeNull()
    expect(screen.queryByText(PEER.displayName, { includeHiddenElements: true })).toBeNull()
  })

  it('updates the unread count on the tab', async () => {
    const { deliverMessage } = await renderMessaging({ path: 'my-space' })

    await deliverMessage(createMessage(1))

    expect(await screen.findByRole('tab', { name: /1 unread message/ })).toBeOnTheScreen()
  })
})

describe('the thread list', () => {
  it('describes the subject, the unread count and the last message', async () => {
    await renderMessaging({ path: 'threads', messages: [createMessage(1), createMessage(2)] })

    const name = 'Marco T., Bow and trimmer, 2 unread messages, Text 2, 10:00'
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen()
  })

  it('names neither a deleted member nor their post', async () => {
    const thread = { peer: { id: PEER.id, displayName: null }, subject: null }

    await renderMessaging({ path: 'threads', thread })

    expect(await screen.findByLabelText(/^Former member, Post no longer/)).toBeOnTheScreen()
  })
})

describe('the history', () => {
  it("separates days in the region's zone", async () => {
    const messages = [
      createMessage(1, { sentAt: '2027-01-09T22:59:00Z' }),
      createMessage(2, { sentAt: '2027-01-09T23:00:00Z' })
    ]

    await renderMessaging({ messages })

    expect(screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2)
  })

  it('loads the older page at its end', async () => {
    const listMessages = ({ params }) => ({
      ...(params.cursor ? createPage([createMessage(1)]) : createPage([createMessage(2)], 'older')),
      lastSequence: 2
    })
    await renderMessaging({ routes: { 'GET /threads/thread1/messages': listMessages } })

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached')

    await waitFor(() => expect(getTextsNewestFirst()).toEqual(['Text 2', 'Text 1']))
  })

  it('shows a repeated event once', async () => {
    const { realtime, deliverMessage } = await renderMessaging()
    await deliverMessage(createMessage(1))

    await act(async () => realtime.options.handlers.onMessage(createMessage(1)))

    await advanceTime(100)
    expect(getTextsNewestFirst()).toEqual(['Text 1'])
  })

  it('fetches what was missed after reconnecting', async () => {
    const messages = [createMessage(1)]
    const { realtime } = await renderMessaging({ messages })
    await act(async () => realtime.disconnect())
    messages.push(createMessage(2), createMessage(3))

    await act(async () => realtime.connect())

    await waitFor(() => expect(getTextsNewestFirst()).toEqual(['Text 3', 'Text 2', 'Text 1']))
  })

  it('fills the gap before an event that skips a sequence', async () => {
    const messages = [createMessage(1)]
    const { deliverMessage } = await renderMessaging({ messages })
    messages.push(createMessage(2))

    await deliverMessage(createMessage(3))

    await waitFor(() => expect(getTextsNewestFirst()).toEqual(['Text 3', 'Text 2', 'Text 1']))
  })

  it('is loaded on reconnecting when its first request failed', async () => {
    const route = 'GET /threads/thread1/messages'
    const routes = { [route]: createErrorResponse(503, 'service_unavailable') }
    const { server, realtime } = await renderMessaging({ routes })
    await act(async () => realtime.disconnect())
    server.routes[route] = { ...createPage([createMessage(1)]), lastSequence: 1 }

    await act(async () => realtime.connect())

    expect(await screen.findByText('Text 1')).toBeOnTheScreen()
  })

  it('marks the displayed messages as read', async () => {
    const { server, deliverMessage } = await renderMessaging({ messages: [createMessage(1)] })

    await deliverMessage(createMessage(2))

    await advanceTime(500)
    const readRequests = server.requests.filter(({ route }) => route.startsWith('PUT /threads'))
    expect(readRequests.map(({ body }) => body.sequence)).toEqual([1, 2])
  })
})

describe('the composer', () => {
  it('shows a sent message once and clears the input', async () => {
    await renderMessaging()

    await sendText('  Hello  ')

    expect(await screen.findAllByLabelText('You: Hello, 10:00')).toHaveLength(1)
    expect(getInput()).toHaveDisplayValue('')
  })

  it('is disabled while disconnected, and keeps its text', async () => {
    const { realtime } = await renderMessaging()
    fireEvent.changeText(getInput(), 'Hello')

    await act(async () => realtime.disconnect())

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
    expect(getInput()).toHaveProp('readOnly', true)
    expect(getInput()).toHaveDisplayValue('Hello')
  })

  it('explains why it is disabled offline', async () => {
    await renderMessaging()

    await setOnline(false)

    expect(screen.getByText(/write again as soon as/)).toBeOnTheScreen()
  })

  it('is replaced by a notice for a blocked pair', async () => {
    await renderMessaging({ thread: { canSend: false } })

    expect(screen.getByText(/can't send messages to this member/)).toBeOnTheScreen()
    expect(screen.queryByLabelText('Message')).toBeNull()
  })

  it.each([
    [1000, false],
    [1001, true]
  ])('with %i emoji has a disabled state of %s', async (emojiCount, disabled) => {
    await renderMessaging()

    fireEvent.changeText(getInput(), '🌊'.repeat(emojiCount))

    expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen()
  })

  it('re-renders nothing outside itself on a keystroke', async () => {
    await renderMessaging({ messages: [createMessage(1), createMessage(2)] })
    // A component that renders gives its children new props objects.
    const listAllNodes = () => screen.UNSAFE_root.findAll(() => true)
    const previousProps = new Set(listAllNodes().map((node) => node.props))

    fireEvent.changeText(getInput(), 'H')

    const renderedNodes = listAllNodes().filter((node) => !previousProps.has(node.props))
    const [inputRoot] = screen.UNSAFE_getAllByProps({ testID: 'composer-input' })
    const inputNodes = new Set(inputRoot.findAll(() => true))
    expect(getInput()).toHaveDisplayValue('H')
    expect(renderedNodes.filter((node) => !inputNodes.has(node))).toHaveLength(0)
  })
})

describe('an unacknowledged message', () => {
  it('is resent with its idempotency key after reconnecting', async () => {
    const { realtime } = await renderMessaging()
    const storeMessage = realtime.responders['message:send']
    realtime.responders['message:send'] = () => {
      realtime.disconnect()
      throw new Error('socket has been disconnected')
    }
    await sendText('Hello')
    await screen.findByLabelText('You: Hello, Sending…')
    realtime.responders['message:send'] = storeMessage

    await act(async () => realtime.connect())

    expect(await screen.findByLabelText('You: Hello, 10:00')).toBeOnTheScreen()
    const [firstPayload, secondPayload] = getSentPayloads(realtime)
    expect(secondPayload).toEqual(firstPayload)
  })

  it('is sent after a restart', async () => {
    const { realtime } = await renderMessaging()
    realtime.responders['message:send'] = () => new Promise(() => {})
    await sendText('Hello')
    await advanceTime(1000)
    screen.unmount()

    await renderMessaging()

    expect(await screen.findByLabelText('You: Hello, 10:00')).toBeOnTheScreen()
  })

  it('can be retried after a timeout', async () => {
    const { realtime } = await renderMessaging()
    const storeMessage = realtime.responders['message:send']
    realtime.responders['message:send'] = () => Promise.reject(new Error('operation has timed out'))
    await sendText('Hello')
    realtime.responders['message:send'] = storeMessage

    await pressButton(/Not sent/)
    await userEvent.press(screen.getByRole('menuitem', { name: /Try again/ }))

    expect(await screen.findByLabelText('You: Hello, 10:00')).toBeOnTheScreen()
    expect(screen.queryByText(/Not sent/)).toBeNull()
  })

  it('shows the reason from message:error', async () => {
    const { realtime } = await renderMessaging()
    realtime.responders['message:send'] = ({ idempotencyKey }) => {
      const error = { code: 'rate_limited', idempotencyKey }
      realtime.options.handlers.onMessageError(error)
      return { error }
    }
    await sendText('Hello')

    await pressButton(/Not sent/)

    expect(screen.getByText(/a lot in a short time/)).toBeOnTheScreen()
  })
})
