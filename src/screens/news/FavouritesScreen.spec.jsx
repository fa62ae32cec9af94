import { fireEvent, screen } from '@testing-library/react-native'

import {
  advanceTime,
  createErrorResponse,
  createPage,
  renderApp,
  setOnline,
  TEST_MEMBER
} from '../../../dev/testing'
import { createArticle, createVideo } from '../../../dev/testing/magazineFixtures'

const ARTICLE_FAVOURITE = { itemType: 'article', itemId: 'a1', article: createArticle() }
const VIDEO_FAVOURITE = { itemType: 'video', itemId: 'v1', video: createVideo() }
const ADD_ROUTE = 'PUT /me/favourites/article/a1'

function renderAsMember(path, initialFavourites = []) {
  const favourites = new Set(initialFavourites)
  return renderApp({
    path,
    user: TEST_MEMBER,
    routes: {
      'GET /articles/a1': createArticle(),
      'GET /me/favourite-keys': () => createPage([...favourites]),
      'GET /me/favourites': ({ params }) =>
        createPage([...favourites].filter(({ itemType }) => itemType === params.itemType)),
      [ADD_ROUTE]: () => favourites.add(ARTICLE_FAVOURITE),
      'DELETE /me/favourites/article/a1': () => favourites.delete(ARTICLE_FAVOURITE)
    }
  })
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }))
  await advanceTime(100)
}

describe('toggle', () => {
  it('changes before the server answers', async () => {
    const server = await renderAsMember('articles/a1')
    server.routes[ADD_ROUTE] = () => new Promise(() => {})

    await pressButton('Add to favourites')

    expect(screen.getByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen()
  })

  it('reverts with a message when the request fails', async () => {
    const server = await renderAsMember('articles/a1')
    const outage = createErrorResponse(503, 'service_unavailable')
    Object.assign(server.routes, { [ADD_ROUTE]: outage, 'GET /me/favourite-keys': outage })

    await pressButton('Add to favourites')

    expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen()
  })

  it('sends nothing while offline', async () => {
    const server = await renderAsMember('articles/a1')
    await setOnline(false)

    await pressButton('Add to favourites')

    expect(screen.getByText(/Try again when you're connected/)).toBeOnTheScreen()
    expect(server.requests.map(({ route }) => route)).not.toContain(ADD_ROUTE)
  })
})

describe('list', () => {
  it('asks a visitor to sign in', async () => {
    await renderApp({ path: 'favourites' })

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
  })

  it('shows videos in their own tab', async () => {
    await renderAsMember('favourites', [ARTICLE_FAVOURITE, VIDEO_FAVOURITE])

    fireEvent.press(screen.getByRole('tab', { name: 'Videos' }))

    expect(await screen.findByText('Race highlights')).toBeOnTheScreen()
    expect(screen.queryByText('Forty boats start')).not.toBeOnTheScreen()
  })

  it('shows the empty state after the last removal', async () => {
    await renderAsMember('favourites', [ARTICLE_FAVOURITE])

    await pressButton('Remove from favourites')

    expect(screen.getByText('No favourite articles yet')).toBeOnTheScreen()
  })

  it('restores a removed favourite on undo', async () => {
    await renderAsMember('favourites', [ARTICLE_FAVOURITE])
    await pressButton('Remove from favourites')

    await pressButton('Undo')

    expect(await screen.findByText('Forty boats start')).toBeOnTheScreen()
  })
})
