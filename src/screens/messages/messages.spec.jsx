import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import { AppState, FlatList } from 'react-native'

import { createRealtime } from '../../../dev/fakes/realtime'
import { advanceTime, createErrorResponse, createPage, renderApp } from '../../../dev/testing'
import { POST } from '../../../dev/testing/crewPosts'
import { createMessage, PEER, renderMessaging } from '../../../dev/testing/messaging'

const getTextsNewestFirst = () => screen.getAllByText(/^Text \d/).map((text) => text.props.children)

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

describe('the subject header', () => {
  it('shows a price of zero as free', async () => {
    const subject = { title: 'Old sail', isAvailable: true, priceCents: 0 }

    await renderMessaging({ thread: { subjectType: 'ad', subject } })

    expect(screen.getByText('Free')).toBeOnTheScreen()
  })

  it('returns to the post that opened the conversation', async () => {
    const routes = { 'GET /crew-posts/post1': POST, 'POST /threads': { id: 'thread1' } }
    await renderMessaging({ path: 'crew-posts/post1', routes })
    await userEvent.press(screen.getByRole('button', { name: 'Contact' }))

    await userEvent.press(await screen.findByRole('button', { name: /Bow and trimmer/ }))

    expect(screen.getAllByText(POST.description, { includeHiddenElements: true })).toHaveLength(1)
  })
})
