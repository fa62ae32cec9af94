import { fireEvent, screen, userEvent } from '@testing-library/react-native'

import {
  advanceTime,
  createErrorResponse,
  renderApp,
  setOnline,
  storeSlice,
  TEST_MEMBER
} from '../../../dev/testing'
import { createAd, createOwnAd } from '../../../dev/testing/ads'
import {
  addPhotos,
  createPhotoService,
  getUploadedUrl,
  mockUploads
} from '../../../dev/testing/photos'

const PHOTO_URIS = ['file:///first.jpg', 'file:///second.jpg']

const getButton = (name) => screen.getByRole('button', { name })
const pressButton = (name) => userEvent.press(getButton(name))
const pressMenuItem = (name) => userEvent.press(screen.getByRole('menuitem', { name }))
const enterText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)
const getBodies = (server, expectedRoute) =>
  server.requests.filter(({ route }) => route === expectedRoute).map(({ body }) => body)
const failConnection = () => Promise.reject(new TypeError('Network request failed'))

let uploads

beforeEach(async () => {
  uploads = mockUploads()
  await storeSlice('drafts', { ownerId: TEST_MEMBER.id, valuesByKey: {} })
})

function renderEditor({ routes, ...options } = {}) {
  return renderApp({
    path: 'ad-editor',
    user: TEST_MEMBER,
    services: { photos: createPhotoService({ uris: PHOTO_URIS }) },
    routes: {
      'POST /ads': ({ body }) => createOwnAd(body),
      'PATCH /ads/kite': ({ body }) => createOwnAd(body),
      'GET /ads/kite': createOwnAd({ priceCents: 2525 }),
      ...routes
    },
    ...options
  })
}

async function restartApp(options) {
  await advanceTime(1000)
  screen.unmount()
  return renderEditor(options)
}

async function fillRequiredFields(price = '150') {
  enterText('Title', 'Freeride kite')
  enterText('Price', price)
  enterText('Town', 'Scilla')
  await pressButton(/Category/)
  await pressMenuItem('Kite')
}

async function signInAgain(server, user) {
  server.routes['POST /auth/code'] = {}
  server.routes['POST /auth/verify'] = { token: 'new-token', user }
  server.routes['GET /me'] = user
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), user.email)
  await pressButton('Send code')
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456')
  await advanceTime(200)
}

describe('saving', () => {
  it('publishes the typed values with an idempotency key', async () => {
    const server = await renderEditor()
    await fillRequiredFields('19,99')

    await pressButton('Publish')

    expect(getBodies(server, 'POST /ads')).toEqual([
      {
        title: 'Freeride kite',
        description: '',
        category: 'kite',
        condition: 'used',
        priceCents: 1999,
        town: 'Scilla',
        photoUrls: [],
        status: 'active',
        idempotencyKey: expect.any(String)
      }
    ])
    expect(getBodies(server, 'PATCH /ads/kite')).toEqual([])
  })

  it('saves a draft on the server', async () => {
    const server = await renderEditor()
    await fillRequiredFields()

    await pressButton('Save as draft')

    expect(getBodies(server, 'POST /ads')).toMatchObject([{ status: 'draft' }])
  })

  it('marks each missing field and sends nothing', async () => {
    const server = await renderEditor()

    await pressButton('Publish')

    expect(screen.getAllByRole('alert')).toHaveLength(4)
    expect(getBodies(server, 'POST /ads')).toEqual([])
  })

  it('explains an ambiguous price', async () => {
    await renderEditor()
    await fillRequiredFields('1.500')

    await pressButton('Publish')

    expect(screen.getByText(/could be read two ways/)).toBeOnTheScreen()
  })

  it('keeps 25,25 through an edit in Italian', async () => {
    const server = await renderEditor({ path: 'ad-editor/kite', preferences: { language: 'it' } })
    expect(screen.getByLabelText('Prezzo')).toHaveDisplayValue('25,25')

    await pressButton('Salva le modifiche')

    expect(getBodies(server, 'PATCH /ads/kite')).toMatchObject([{ priceCents: 2525 }])
  })

  it('sends the chosen cover first', async () => {
    const server = await renderEditor()
    await fillRequiredFields()
    await addPhotos()
    await uploads[0].succeed()
    await uploads[1].succeed()

    await pressButton('Use photo 2 as the cover')
    await pressButton('Publish')

    const [{ photoUrls }] = getBodies(server, 'POST /ads')
    expect(photoUrls).toEqual(PHOTO_URIS.map(getUploadedUrl).reverse())
  })

  it('removes a photo that the server has purged', async () => {
    const details = { urls: [getUploadedUrl(PHOTO_URIS[0])] }
    await renderEditor({
      routes: { 'POST /ads': createErrorResponse(422, 'photo_not_found', details) }
    })
    await fillRequiredFields()
    await addPhotos()
    await uploads[0].succeed()
    await uploads[1].succeed()

    await pressButton('Publish')

    expect(await screen.findByText(/waiting too long/)).toBeOnTheScreen()
    expect(screen.getByText('1/6')).toBeOnTheScreen()
  })

  it('disables publishing while offline', async () => {
    await renderEditor()

    await setOnline(false)

    expect(getButton('Publish')).toBeDisabled()
  })

  it("does not edit another member's ad", async () => {
    await renderEditor({ path: 'ad-editor/kite', routes: { 'GET /ads/kite': createAd() } })

    expect(screen.getByText('No longer available')).toBeOnTheScreen()
  })
})

describe('after a lost response', () => {
  it('retries with the same key, even after a restart', async () => {
    const firstServer = await renderEditor({ routes: { 'POST /ads': failConnection } })
    await fillRequiredFields()
    await pressButton('Publish')

    const secondServer = await restartApp()
    await pressButton('Publish')

    const [{ idempotencyKey }] = getBodies(firstServer, 'POST /ads')
    expect(getBodies(secondServer, 'POST /ads')).toMatchObject([{ idempotencyKey }])
  })

  it('applies later edits to the ad of the first attempt', async () => {
    const server = await renderEditor({ routes: { 'POST /ads': failConnection } })
    await fillRequiredFields('150')
    await pressButton('Publish')
    server.routes['POST /ads'] = createOwnAd(getBodies(server, 'POST /ads')[0])

    enterText('Price', '140')
    await pressButton('Publish')

    expect(getBodies(server, 'PATCH /ads/kite')).toMatchObject([{ priceCents: 14000 }])
  })
})

describe('the draft on the phone', () => {
  it('survives a restart, and uploads only the missing photo', async () => {
    await renderEditor()
    enterText('Title', 'Freeride kite')
    await addPhotos()
    await uploads[0].succeed()
    await uploads[1].fail()

    await restartApp()

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Freeride kite')
    expect(uploads.slice(2).map(({ uri }) => uri)).toEqual([PHOTO_URIS[1]])
  })

  it('survives a 401 during an upload, which resumes with the new token', async () => {
    const server = await renderEditor()
    enterText('Title', 'Freeride kite')
    await addPhotos()

    await uploads[0].respond(401, { code: 'unauthorized' })
    await signInAgain(server, TEST_MEMBER)

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Freeride kite')
    expect(uploads.at(-1).headers.Authorization).toBe('Bearer new-token')
  })

  it('never reaches another member who signs in after a 401', async () => {
    const routes = { 'POST /ads': createErrorResponse(401, 'unauthorized') }
    const server = await renderEditor({ routes })
    await fillRequiredFields()
    await pressButton('Publish')
    const otherMember = { ...TEST_MEMBER, id: 'member2' }

    await signInAgain(server, otherMember)
    await restartApp({ user: otherMember })

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('')
  })

  it('is deleted once the ad is published', async () => {
    await renderEditor()
    await fillRequiredFields()
    await pressButton('Publish')

    await restartApp()

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('')
  })

  it.each([
    [/Finish later/, 'Freeride kite'],
    [/Discard/, '']
  ])('follows the choice %s on closing', async (choice, expectedTitle) => {
    await renderEditor()
    enterText('Title', 'Freeride kite')
    await pressButton('Close')
    await pressMenuItem(choice)
    expect(screen.queryByLabelText('Title')).toBeNull()

    await restartApp()

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(expectedTitle)
  })

  it('is cleared by Start again', async () => {
    await renderEditor()
    enterText('Title', 'Freeride kite')
    await restartApp()

    await pressButton('Start again')
    await userEvent.press(screen.getByTestId('confirm-button'))

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('')
  })
})
