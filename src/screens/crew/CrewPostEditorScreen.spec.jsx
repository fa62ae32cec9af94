import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'

import {
  advanceTime,
  createErrorResponse,
  createPage,
  renderApp,
  storeSlice,
  TEST_MEMBER
} from '../../../dev/testing'
import { OWN_POST, POST } from '../../../dev/testing/crewPosts'

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }))
const findRequests = (server, route) => server.requests.filter((request) => request.route === route)

// 11 January in the region, and still 10 January on the phone.
beforeEach(() => jest.setSystemTime(new Date('2027-01-10T23:30:00Z')))

const renderEditor = (response = ({ body }) => ({ ...OWN_POST, ...body })) =>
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

  await screen.findByText('Your post is on the board.')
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

it('applies later edits to the post of a first attempt whose response was lost', async () => {
  const server = await renderEditor(() => Promise.reject(new TypeError('Network request failed')))
  fillRequiredFields()
  await pressButton('Publish')
  const [{ body }] = findRequests(server, 'POST /crew-posts')
  server.routes['POST /crew-posts'] = { ...OWN_POST, ...body }

  await pressButton('One more place')
  await pressButton('Publish')

  expect(findRequests(server, 'PUT /crew-posts/post1')).toMatchObject([{ body: { places: 2 } }])
})

it('hides the typed text from the next member after a 401', async () => {
  await renderEditor(createErrorResponse(401, 'unauthorized'))
  fillRequiredFields()

  await pressButton('Publish')

  await screen.findByLabelText('E-mail address')
  expect(screen.queryByLabelText('Title', { includeHiddenElements: true })).toBeNull()
})

it("does not edit another member's post", async () => {
  const routes = { 'GET /crew-posts/post1': POST }

  await renderApp({ path: 'crew-post-editor?postId=post1', user: TEST_MEMBER, routes })

  expect(await screen.findByText('No longer available')).toBeOnTheScreen()
})

it('closes without a question once the changes are reverted', async () => {
  await renderEditor()
  await pressButton('One more place')
  await pressButton('One place fewer')

  await pressButton('Close')

  expect(screen.queryByLabelText('Title', { includeHiddenElements: true })).toBeNull()
})

it('lists a post left for later in My Crew Posts', async () => {
  const routes = { 'GET /me/crew-posts': createPage([]) }
  await renderApp({ path: 'my-crew-posts', user: TEST_MEMBER, routes })
  await pressButton('New post')
  fillRequiredFields()
  await pressButton('Close')

  await userEvent.press(screen.getByRole('menuitem', { name: /Finish later/ }))

  expect(screen.getByRole('button', { name: /Unfinished/ })).toHaveTextContent(/Bow and trimmer/)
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
  const draft = { values: { ...POST, dates: { fromDate: '2027-01-02', toDate: '2027-01-03' } } }
  await storeSlice('drafts', { ownerId: 'member1', valuesByKey: { 'crewPost:new': draft } })
  await renderEditor()

  await pressButton('Publish')

  expect(await screen.findByText(/These dates have passed/)).toBeOnTheScreen()
})

it('asks before discarding typed text', async () => {
  await renderEditor()
  fillRequiredFields()

  await pressButton('Close')

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen()
})
