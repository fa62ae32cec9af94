import { fireEvent, screen } from '@testing-library/react-native'
import { Image } from 'react-native'

import { advanceTime, createErrorResponse, createPage, renderApp } from '../../../dev/testing'
import { createArticle } from '../../../dev/testing/magazineFixtures'

const RACE_ARTICLE = createArticle()
const CLUB_ARTICLE = createArticle({ id: 'a2', title: 'Clubhouse reopens', category: 'clubs' })

const renderFeed = (handler, path) => renderApp({ path, routes: { 'GET /articles': handler } })

describe('feed', () => {
  it('loads thumbnails, not full images', async () => {
    await renderFeed(createPage([RACE_ARTICLE, CLUB_ARTICLE]))
    await screen.findByText('Clubhouse reopens')

    const imageUrls = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri)

    expect(imageUrls).toEqual([
      RACE_ARTICLE.smallImageUrl,
      RACE_ARTICLE.thumbUrl,
      CLUB_ARTICLE.smallImageUrl
    ])
  })

  it('filters by the selected category', async () => {
    await renderFeed(({ params }) =>
      createPage(params.category === 'clubs' ? [CLUB_ARTICLE] : [RACE_ARTICLE])
    )

    fireEvent.press(screen.getByRole('radio', { name: 'Clubs' }))

    expect(await screen.findByText('Clubhouse reopens')).toBeOnTheScreen()
    expect(screen.queryByText('Forty boats start')).not.toBeOnTheScreen()
  })

  it('appends the next page at the end of the list', async () => {
    await renderFeed(({ params }) =>
      params.cursor === 'next' ? createPage([CLUB_ARTICLE]) : createPage([RACE_ARTICLE], 'next')
    )

    fireEvent(await screen.findByText('Forty boats start'), 'endReached')

    expect(await screen.findByText('Clubhouse reopens')).toBeOnTheScreen()
    expect(screen.getByText('Forty boats start')).toBeOnTheScreen()
  })

  it('leads from an empty category back to all stories', async () => {
    await renderFeed(({ params }) => createPage(params.category ? [] : [RACE_ARTICLE]))
    fireEvent.press(screen.getByRole('radio', { name: 'Clubs' }))

    fireEvent.press(await screen.findByRole('button', { name: 'Show all stories' }))

    expect(await screen.findByText('Forty boats start')).toBeOnTheScreen()
  })

  it('filters the loaded stories when a category cannot be fetched', async () => {
    const server = await renderFeed(createPage([RACE_ARTICLE, CLUB_ARTICLE]))
    await screen.findByText('Forty boats start')
    server.routes['GET /articles'] = () => Promise.reject(new TypeError('Network request failed'))

    fireEvent.press(screen.getByRole('radio', { name: 'Clubs' }))

    expect(await screen.findByText('Clubhouse reopens')).toBeOnTheScreen()
    expect(screen.queryByText('Forty boats start')).not.toBeOnTheScreen()
  })

  it('retries after a failure', async () => {
    const server = await renderFeed(createErrorResponse(503, 'service_unavailable'))
    const retryButton = await screen.findByRole('button', { name: 'Try again' })
    server.routes['GET /articles'] = createPage([RACE_ARTICLE])

    fireEvent.press(retryButton)

    expect(await screen.findByText('Forty boats start')).toBeOnTheScreen()
  })
})

describe('search', () => {
  async function searchFor(text) {
    await renderFeed(
      ({ params }) => createPage(params.q === 'club' ? [CLUB_ARTICLE] : []),
      'search'
    )
    fireEvent.changeText(screen.getByPlaceholderText('Search stories'), text)
    await advanceTime(500)
  }

  it('lists the matches of the typed text', async () => {
    await searchFor(' club ')

    expect(await screen.findByText('Clubhouse reopens')).toBeOnTheScreen()
  })

  it('names the text that matched nothing', async () => {
    await searchFor('iceberg')

    expect(await screen.findByText('No stories about “iceberg”')).toBeOnTheScreen()
  })
})
