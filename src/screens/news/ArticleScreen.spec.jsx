import { fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { fakeServices } from '../../../dev/fakes'
import { advanceTime, createPage, renderApp, setOnline } from '../../../dev/testing'
import { createArticle } from '../../../dev/testing/magazineFixtures'

const failRequest = () => Promise.reject(new TypeError('Network request failed'))

async function renderArticle(overrides, routes) {
  await renderApp({
    path: 'articles/a1',
    routes: { 'GET /articles/a1': createArticle(overrides), ...routes }
  })
  await screen.findByRole('heading', { name: 'Forty boats start' })
}

async function pressLink(name) {
  fireEvent.press(screen.getByRole('link', { name }))
  await advanceTime(100)
}

beforeEach(() => Linking.openURL.mockReset())

it('shows the byline, the date in the region and the reading time', async () => {
  await renderArticle()

  expect(screen.getByText('By Chiara Veltri')).toBeOnTheScreen()
  expect(screen.getByText('2 June 2025 · 4 min read')).toBeOnTheScreen()
})

it('announces Markdown headings as headings', async () => {
  await renderArticle({ bodyMd: '## The long way' })

  expect(screen.getByRole('heading', { name: 'The long way' })).toBeOnTheScreen()
})

it('joins the wrapped lines of a paragraph', async () => {
  await renderArticle({ bodyMd: 'First line\nsecond line' })

  expect(screen.getByText('First line second line', { normalizer: String })).toBeOnTheScreen()
})

it('shows a body image from the server with its caption', async () => {
  await renderArticle({ bodyMd: '![The fleet](/media/fleet.jpg "Race two")' })

  expect(screen.getByLabelText('The fleet')).toHaveProp('source', {
    uri: 'https://refolo.example/media/fleet.jpg'
  })
  expect(screen.getByText('Race two')).toBeOnTheScreen()
})

it('opens a web link in the browser', async () => {
  await renderArticle({ bodyMd: '[Results](https://example.org/results)' })

  await pressLink('Results')

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/results')
})

it('opens a refolo link inside the app', async () => {
  await renderArticle({ bodyMd: '[Watch](refolo://videos)' }, { 'GET /videos': createPage([]) })

  await pressLink('Watch')

  expect(await screen.findByText('No videos yet')).toBeOnTheScreen()
})

it('explains a link that no app can open', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'))
  await renderArticle({ bodyMd: '[Call](tel:+390900000)' })

  await pressLink('Call')

  expect(screen.getByText("This link can't be opened.")).toBeOnTheScreen()
})

it.each(['javascript:alert(1)', 'intent://scan', 'file:///notes.txt', '//example.org'])(
  'makes no link of %s',
  async (url) => {
    await renderArticle({ bodyMd: `[Tap](${url})` })

    expect(screen.queryByRole('link')).not.toBeOnTheScreen()
  }
)

it('shares the public page', async () => {
  await renderArticle()

  fireEvent.press(screen.getByRole('button', { name: 'Share' }))

  expect(fakeServices.sharing.sharedItems.at(-1)).toEqual({
    title: 'Forty boats start',
    url: 'https://refolo.example/share/articles/a1'
  })
})

it('opens an article that was never tapped after an offline restart', async () => {
  await renderApp({ routes: { 'GET /articles': createPage([createArticle()]) } })
  await screen.findByText('Forty boats start')
  await advanceTime(5000)
  screen.unmount()
  await renderApp({
    routes: {
      'GET /region': failRequest,
      'GET /articles': failRequest,
      'GET /articles/a1': failRequest
    }
  })
  await setOnline(false)

  fireEvent.press(await screen.findByText('Forty boats start'))

  expect(await screen.findByText('The fleet left at noon.')).toBeOnTheScreen()
})

it('opens once after a double tap on its row', async () => {
  const article = createArticle()
  const leadStory = createArticle({ id: 'a2', title: 'Lead story' })
  await renderApp({
    routes: { 'GET /articles': createPage([leadStory, article]), 'GET /articles/a1': article }
  })
  const row = await screen.findByText('Forty boats start')

  fireEvent.press(row)
  fireEvent.press(row)
  await advanceTime(100)

  const bodies = screen.getAllByText('The fleet left at noon.', { includeHiddenElements: true })
  expect(bodies).toHaveLength(1)
})

it('hides the saved text of an article that was withdrawn', async () => {
  await renderApp({ routes: { 'GET /articles': createPage([createArticle()]) } })

  fireEvent.press(await screen.findByText('Forty boats start'))

  expect(await screen.findByText('No longer available')).toBeOnTheScreen()
  expect(screen.queryByText('The fleet left at noon.')).not.toBeOnTheScreen()
})
