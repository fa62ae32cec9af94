import {
  API_URL,
  callApi,
  createMember,
  expect,
  getSession,
  installLocalizedSession,
  overrideResponse,
  saveScreenshot,
  test,
  translate
} from '../support'

const EMPTY_PAGE = { items: [], nextCursor: null }
const LIST_SCREENS = [
  { name: 'news', path: '/', apiPath: '/articles' },
  { name: 'videos', path: '/videos', apiPath: '/videos' },
  { name: 'newsstand', path: '/editions', apiPath: '/editions' }
]

const getButton = (page, key) => page.getByRole('button', { name: translate(key), exact: true })
const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView())

for (const { name, path, apiPath } of LIST_SCREENS) {
  test(`${name} states`, async ({ page }) => {
    for (const state of ['loading', 'error', 'empty']) {
      await overrideResponse(page, apiPath, state === 'empty' ? EMPTY_PAGE : state)
      await page.goto(path)
      await expect(page.getByRole('heading').first()).toBeVisible()
      await saveScreenshot(page, `${name}-${state}`)
    }
  })
}

test('news feed', async ({ page, context }) => {
  await page.goto('/')
  await expect(page.getByText(/^Forty boats ride/)).toBeVisible()
  await saveScreenshot(page, 'news')
  await context.setOffline(true)
  await page.getByRole('radio', { name: translate('news.categories.wind_sports') }).click()
  await saveScreenshot(page, 'news-category-offline')
})

test('search', async ({ page }) => {
  await page.goto('/search')
  await saveScreenshot(page, 'news-search')
  await page.getByRole('searchbox').fill('current')
  await expect(page.getByRole('button', { name: /How to start/ })).toBeVisible()
  await saveScreenshot(page, 'news-search-results')
  await page.getByRole('searchbox').fill('iceberg')
  await expect(page.getByText(translate('news.search.emptyMessage'))).toBeVisible()
  await saveScreenshot(page, 'news-search-empty')
})

test('article', async ({ page }) => {
  await page.goto('/articles/winter-series-opener')
  await expect(page.getByText('The long way round')).toBeVisible()
  await saveScreenshot(page, 'article')
  await scrollTo(page.getByText(/Nobody spoke to me/))
  await saveScreenshot(page, 'article-body')
  await scrollTo(page.getByText('Standings after two races'))
  await saveScreenshot(page, 'article-end')
  await page.goto('/articles/why-pellaro-blows')
  await expect(page.getByText(translate('news.article.related'))).toBeVisible()
  await scrollTo(page.getByText('Three signs of a good day'))
  await saveScreenshot(page, 'article-list')
})

test('article states', async ({ page }) => {
  await page.goto('/articles/antifouling-test')
  await expect(page.getByText(translate('states.notFoundTitle'))).toBeVisible()
  await saveScreenshot(page, 'article-not-found')
  await overrideResponse(page, '/articles/spring-regatta-preview', 'loading')
  await page.goto('/articles/spring-regatta-preview')
  await saveScreenshot(page, 'article-loading')
})

test('videos', async ({ page }) => {
  await page.goto('/videos')
  await expect(page.getByText('Riding the channel wind')).toBeVisible()
  await saveScreenshot(page, 'videos')
  await page.getByText('Riding the channel wind').click()
  await expect(page.getByText('0:03')).toBeVisible()
  await getButton(page, 'news.player.pause').click()
  await saveScreenshot(page, 'player')
  await page.addStyleTag({ content: '#root { max-width: none }' })
  await page.setViewportSize({ width: 844, height: 390 })
  await saveScreenshot(page, 'player-landscape')
})

test('player states', async ({ page }) => {
  await page.route('**/*.mp4', () => undefined)
  await page.goto('/videos/under-scilla', { waitUntil: 'domcontentloaded' })
  await expect(page.getByLabel(translate('news.player.buffering'))).toBeVisible()
  await saveScreenshot(page, 'player-buffering')
  await page.route('**/*.mp4', (route) => route.abort())
  await page.goto('/videos/winter-series')
  await expect(page.getByText(translate('news.player.errorTitle'))).toBeVisible()
  await saveScreenshot(page, 'player-error')
})

test('newsstand', async ({ page }) => {
  await page.goto('/editions')
  await page.getByText('Vento in poppa').click()
  await getButton(page, 'news.reader.nextPage').click()
  await getButton(page, 'news.reader.nextPage').click()
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '3')
  await saveScreenshot(page, 'reader')
  await getButton(page, 'common.back').click()
  await saveScreenshot(page, 'newsstand')
})

test('download states', async ({ page }) => {
  await page.route('**/*.pdf', () => undefined)
  await page.goto('/editions/rotte-di-notte')
  await expect(getButton(page, 'common.cancel')).toBeVisible()
  await saveScreenshot(page, 'reader-downloading')
  await page.route('**/*.pdf', (route) => route.abort())
  await page.reload()
  await expect(getButton(page, 'common.retry')).toBeVisible()
  await saveScreenshot(page, 'reader-error')
})

test('favourites', async ({ page }) => {
  await installLocalizedSession(page, await getSession('member1@refolo.test'))
  await page.goto('/favourites')
  await expect(page.getByRole('button', { name: /The last lookout/ })).toBeVisible()
  await saveScreenshot(page, 'favourites')
  await page.getByRole('tab', { name: translate('news.favourites.video.tab') }).click()
  await saveScreenshot(page, 'favourites-videos')
})

test('favourites without content', async ({ page }) => {
  await page.goto('/favourites')
  await saveScreenshot(page, 'favourites-signed-out')
  await page.evaluate(() => localStorage.clear())
  await installLocalizedSession(page, await createMember())
  await page.reload()
  await expect(page.getByText(translate('news.favourites.article.emptyTitle'))).toBeVisible()
  await saveScreenshot(page, 'favourites-empty')
})

test('share pages', async ({ page }) => {
  const [event] = (await callApi('GET', '/events')).items
  const pathByName = {
    article: 'articles/why-pellaro-blows',
    spot: 'spots/punta-pellaro',
    event: `events/${event.id}`,
    ad: 'ads/ad-kite',
    'not-found': 'ads/ad-draft'
  }
  for (const [name, path] of Object.entries(pathByName)) {
    await page.goto(`${API_URL}/share/${path}`)
    await saveScreenshot(page, `share-${name}`)
  }
})
