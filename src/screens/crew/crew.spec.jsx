import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'

import {
  advanceTime,
  createErrorResponse,
  createPage,
  renderApp,
  setOnline,
  storeSlice,
  TEST_MEMBER
} from '../../../dev/testing'

const POST = {
  id: 'post1',
  userId: 'member2',
  author: { id: 'member2', displayName: 'Marco T.' },
  type: 'seeking-crew',
  title: 'Bow and trimmer',
  description: 'Two days of racing.',
  fromDate: '2027-01-16',
  toDate: '2027-01-17',
  port: 'Messina',
  places: 2,
  status: 'active',
  hiddenReason: null,
  hasEnded: false,
  createdAt: '2027-01-08T10:00:00Z'
}
const OWN_POST = { ...POST, userId: TEST_MEMBER.id, author: TEST_MEMBER }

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

describe('the editor', () => {
  const renderEditor = (response = OWN_POST) =>
    renderApp({
      path: 'crew-post-editor',
      user: TEST_MEMBER,
      routes: { 'POST /crew-posts': response, 'GET /crew-posts/post1': OWN_POST }
    })

  function fillRequiredFields() {
    fireEvent.changeText(screen.getByLabelText('Title'), 'Bow and trimmer')
    fireEvent.changeText(screen.getByLabelText('Departure port'), 'Messina')
  }

  async function pickDate(buttonName, value) {
    await pressButton(buttonName)
    fireEvent(screen.getByLabelText('Date picker'), 'change', { target: { value } })
  }

  it('publishes the entered values', async () => {
    const server = await renderEditor()
    fillRequiredFields()
    await pickDate(/^From/, '2027-01-16')
    await pickDate(/^To/, '2027-01-17')
    await pressButton('One more place')

    await pressButton('Publish')

    await screen.findByText('Your post is on the board')
    expect(findRequests(server, 'POST /crew-posts')[0].body).toEqual({
      type: 'seeking-crew',
      title: 'Bow and trimmer',
      description: '',
      fromDate: '2027-01-16',
      toDate: '2027-01-17',
      port: 'Messina',
      places: 2,
      idempotencyKey: expect.any(String)
    })
  })

  it("starts the picker's range at the region's date", async () => {
    await renderEditor()

    await pressButton(/^From/)

    expect(screen.getByLabelText('Date picker')).toHaveProp('min', '2027-01-11')
  })

  it('moves the last day along with a later first day', async () => {
    await renderEditor()

    await pickDate(/^From/, '2027-03-05')

    expect(screen.getByRole('button', { name: /^To/ })).toHaveTextContent(/5 Mar/)
  })

  it('marks the missing fields', async () => {
    await renderEditor()

    await pressButton('Publish')

    expect(await screen.findAllByText('Please fill this in.')).toHaveLength(2)
  })

  it('retries with the same idempotency key', async () => {
    const server = await renderEditor(createErrorResponse(503, 'service_unavailable'))
    fillRequiredFields()
    await pressButton('Publish')
    await screen.findByText(/briefly unavailable/)

    await pressButton('Publish')

    await waitFor(() => expect(findRequests(server, 'POST /crew-posts')).toHaveLength(2))
    const [first, second] = findRequests(server, 'POST /crew-posts')
    expect(second.body.idempotencyKey).toBe(first.body.idempotencyKey)
  })

  it('keeps the draft through a 401 and a restart', async () => {
    await renderEditor(createErrorResponse(401, 'unauthorized'))
    fillRequiredFields()
    await pressButton('Publish')
    await advanceTime(1000)
    screen.unmount()

    await renderEditor()

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bow and trimmer')
  })

  it('refuses a draft whose dates have passed', async () => {
    const draft = { ...POST, dates: { fromDate: '2027-01-02', toDate: '2027-01-03' } }
    await storeSlice('drafts', { ownerId: 'member1', valuesByKey: { 'crewPost:new': draft } })
    await renderEditor()

    await pressButton('Publish')

    expect(await screen.findByText(/These dates have passed/)).toBeOnTheScreen()
  })

  it('asks before discarding typed text', async () => {
    await renderEditor()
    fillRequiredFields()

    await pressButton('Close')

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })
})
