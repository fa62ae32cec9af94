import { screen, userEvent, waitFor } from '@testing-library/react-native'

import {
  advanceTime,
  createErrorResponse,
  createPage,
  renderApp,
  setOnline,
  TEST_MEMBER
} from '../../../dev/testing'
import { OWN_POST, POST } from '../../../dev/testing/crewPosts'

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }))
const findRequests = (server, route) => server.requests.filter((request) => request.route === route)

// 11 January in the region, and still 10 January on the phone.
beforeEach(() => jest.setSystemTime(new Date('2027-01-10T23:30:00Z')))

describe('the board', () => {
  async function renderBoard(posts, user) {
    const routes = { 'GET /crew-posts': createPage(posts) }
    const server = await renderApp({ path: 'community', routes, user })
    await userEvent.press(screen.getByRole('tab', { name: 'Crew' }))
    return server
  }

  it('shows calendar dates unchanged by the zone of the phone', async () => {
    await renderBoard([POST])

    expect(await screen.findByText('16–17 Jan')).toBeOnTheScreen()
  })

  it('requests the chosen type', async () => {
    const server = await renderBoard([POST])

    await userEvent.press(screen.getByRole('radio', { name: 'Requests' }))

    await waitFor(() =>
      expect(findRequests(server, 'GET /crew-posts').at(-1).params).toEqual({ type: 'request' })
    )
  })

  it('omits a loaded post whose last day has passed in the region', async () => {
    await renderBoard([{ ...POST, fromDate: '2027-01-10', toDate: '2027-01-10' }])

    expect(await screen.findByText('No crew posts yet')).toBeOnTheScreen()
  })

  it('keeps the saved posts, with their age, when a refresh fails', async () => {
    const server = await renderBoard([POST])
    await screen.findByText(POST.title)
    server.routes['GET /crew-posts'] = createErrorResponse(503, 'service_unavailable')
    await setOnline(false)
    await advanceTime(60_000)

    await setOnline(true)

    expect(await screen.findByText(/Couldn't refresh.*saved at 00:30/)).toBeOnTheScreen()
    expect(screen.getByText(POST.title)).toBeOnTheScreen()
  })

  it('opens a listed post while offline', async () => {
    const server = await renderBoard([POST])
    await screen.findByText(POST.title)
    server.routes['GET /crew-posts/post1'] = () =>
      Promise.reject(new TypeError('Network request failed'))
    await setOnline(false)

    await pressButton(/Bow and trimmer/)

    expect(screen.getByText(POST.description)).toBeOnTheScreen()
  })

  it('disables posting while offline', async () => {
    await renderBoard([POST], TEST_MEMBER)
    await screen.findByText(POST.title)

    await setOnline(false)

    expect(screen.getByRole('button', { name: 'New post' })).toBeDisabled()
    expect(screen.getByText(/Posting is back/)).toBeOnTheScreen()
  })
})

describe('a post', () => {
  const renderPost = (post, routes) =>
    renderApp({
      path: 'crew-posts/post1',
      user: TEST_MEMBER,
      routes: { 'GET /crew-posts/post1': post, ...routes }
    })

  it('opens a thread on Contact', async () => {
    const server = await renderPost(POST, { 'POST /threads': { id: 'thread1' } })

    await pressButton('Contact')

    await waitFor(() => expect(findRequests(server, 'GET /threads/thread1')).not.toEqual([]))
    expect(findRequests(server, 'POST /threads')[0].body).toEqual({
      subjectType: 'crew',
      subjectId: 'post1'
    })
  })

  it('explains a refused Contact', async () => {
    await renderPost(POST, { 'POST /threads': createErrorResponse(403, 'blocked') })

    await pressButton('Contact')

    expect(await screen.findByText(/can't send messages to this member/)).toBeOnTheScreen()
  })

  it('closes after its author is blocked', async () => {
    await renderPost(POST, { 'POST /me/blocks': {} })

    await pressButton('Block member')
    await userEvent.press(screen.getByTestId('confirm-button'))

    await waitFor(() => expect(screen.queryByText(POST.title)).toBeNull())
  })

  it('offers Reopen once its owner closes it', async () => {
    const server = await renderPost(OWN_POST)
    const closedPost = { ...OWN_POST, status: 'closed' }
    await screen.findByText(POST.title)
    server.routes['POST /crew-posts/post1/close'] = closedPost
    server.routes['GET /crew-posts/post1'] = closedPost

    await pressButton('Close post')

    expect(await screen.findByRole('button', { name: 'Reopen' })).toBeOnTheScreen()
  })

  it('offers Reopen without waiting for the refetch', async () => {
    const server = await renderPost(OWN_POST)
    await screen.findByText(POST.title)
    server.routes['POST /crew-posts/post1/close'] = { ...OWN_POST, status: 'closed' }
    server.routes['GET /crew-posts/post1'] = () => new Promise(() => {})

    await pressButton('Close post')

    expect(await screen.findByRole('button', { name: 'Reopen' })).toBeOnTheScreen()
  })

  it('is copied with new dates after it has ended', async () => {
    await renderPost({ ...OWN_POST, status: 'closed', hasEnded: true })

    await pressButton('Post again with new dates')

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(POST.title)
    expect(screen.getByRole('button', { name: /^From/ })).toHaveTextContent(/18 Jan/)
  })
})

it('shows in My Crew Posts why a post is hidden', async () => {
  const posts = [{ ...OWN_POST, status: 'hidden', hiddenReason: 'reported' }]

  await renderApp({
    path: 'my-crew-posts',
    user: TEST_MEMBER,
    routes: { 'GET /me/crew-posts': createPage(posts) }
  })

  expect(await screen.findByText(/Hidden after reports/)).toBeOnTheScreen()
})

it('closes a post from My Crew Posts', async () => {
  const routes = {
    'GET /me/crew-posts': createPage([OWN_POST]),
    'POST /crew-posts/post1/close': { ...OWN_POST, status: 'closed' }
  }
  await renderApp({ path: 'my-crew-posts', user: TEST_MEMBER, routes })

  await pressButton('Close post')

  expect(await screen.findByText('Post closed.')).toBeOnTheScreen()
})

describe('a response that arrives after Back', () => {
  /** Opens `post` from My Crew Posts. Returns a function that answers the request to `route`. */
  async function openPost(post, route) {
    let sendResponse
    const routes = {
      'GET /me/crew-posts': createPage([post]),
      'GET /crew-posts/post1': post,
      [route]: () => new Promise((resolve) => (sendResponse = resolve))
    }
    await renderApp({ path: 'my-crew-posts', user: TEST_MEMBER, routes })
    await pressButton(/Bow and trimmer/)
    return async (response) => {
      sendResponse(response)
      await advanceTime(1000)
    }
  }

  it('opens no conversation', async () => {
    const sendResponse = await openPost(POST, 'POST /threads')
    await pressButton('Contact')
    await pressButton('Back')

    await sendResponse({ id: 'thread1' })

    expect(screen.getByRole('heading', { name: 'My Crew Posts' })).toBeOnTheScreen()
  })

  it('closes no other screen', async () => {
    const sendResponse = await openPost(OWN_POST, 'DELETE /crew-posts/post1')
    await pressButton(/More/)
    await userEvent.press(screen.getByRole('menuitem', { name: /Delete/ }))
    await userEvent.press(screen.getByTestId('confirm-button'))
    await pressButton('Back')

    await sendResponse({})

    expect(screen.getByRole('heading', { name: 'My Crew Posts' })).toBeOnTheScreen()
  })
})
