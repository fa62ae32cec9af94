import {
  API_URL,
  getSession,
  installLocalizedSession,
  overrideResponse,
  saveScreenshot,
  test,
  translate
} from '../support'
import { addPhotos, fillAdForm } from '../support/market'

const LIST_STATES = { loading: 'loading', error: 'error', empty: { items: [], nextCursor: null } }

const getButton = (page, key, options) =>
  page.getByRole('button', { name: translate(key, options), exact: true })
const signIn = async (page) =>
  installLocalizedSession(page, await getSession('member1@refolo.test'))

test('market', async ({ page, context }) => {
  await page.goto('/community')
  await page.getByText('Dinghy with trolley').waitFor()
  await saveScreenshot(page, 'market')
  await context.setOffline(true)
  await saveScreenshot(page, 'market-offline')
  await context.setOffline(false)
  await page.getByRole('searchbox').fill('catamaran')
  await page.getByText(translate('market.noMatchesMessage')).waitFor()
  await saveScreenshot(page, 'market-no-matches')
})

for (const [stateName, state] of Object.entries(LIST_STATES)) {
  test(`lists ${stateName}`, async ({ page }) => {
    await signIn(page)
    await overrideResponse(page, '/ads', state)
    await overrideResponse(page, '/me/ads', state)
    await page.goto('/community')
    await saveScreenshot(page, `market-${stateName}`)
    await page.goto('/my-ads')
    await saveScreenshot(page, `my-ads-${stateName}`)
  })
}

test('ad', async ({ page }) => {
  await page.goto('/ads/ad-kite')
  await getButton(page, 'messages.contact').waitFor()
  await saveScreenshot(page, 'ad')
  await getButton(page, 'photos.enlarge', { number: 1, total: 3 }).click()
  await getButton(page, 'photos.next').click()
  await saveScreenshot(page, 'ad-photo-viewer')
  await getButton(page, 'common.close').click()
  await page.getByText(translate('market.blockSeller')).scrollIntoViewIfNeeded()
  await saveScreenshot(page, 'ad-seller')
  await page.goto('/ads/ad-wetsuit')
  await saveScreenshot(page, 'ad-sold')
  await page.goto('/ads/ad-expired')
  await saveScreenshot(page, 'ad-not-found')
  await overrideResponse(page, '/ads/ad-dinghy', 'loading')
  await page.goto('/ads/ad-dinghy')
  await saveScreenshot(page, 'ad-loading')
})

test('own ads', async ({ page }) => {
  await signIn(page)
  for (const adName of ['wing', 'draft', 'expired', 'removed']) {
    await page.goto(`/ads/ad-${adName}`)
    await page.getByText('Messina').waitFor()
    await saveScreenshot(page, `ad-own-${adName}`)
  }
  await page.goto('/my-ads')
  await page.getByText('Wetsuit 4/3').waitFor()
  await saveScreenshot(page, 'my-ads')
  await getButton(page, 'common.moreActions').first().click()
  await saveScreenshot(page, 'my-ads-menu')
})

test('signed out', async ({ page }) => {
  await page.goto('/my-ads')
  await saveScreenshot(page, 'my-ads-signed-out')
})

test('editor', async ({ page }) => {
  await signIn(page)
  await page.goto('/ad-editor')
  await getButton(page, 'listings.publish').waitFor()
  await saveScreenshot(page, 'ad-editor')
  await getButton(page, 'listings.publish').click()
  await saveScreenshot(page, 'ad-editor-invalid')

  await fillAdForm(page, { title: 'Freeride kite 9 m', price: '620' })
  await addPhotos(page, ['kite', 'session-kitesurf'])
  await getButton(page, 'photos.makeCover', { number: 2 }).waitFor()
  await overrideResponse(page, '/media', 'loading')
  await page.route(`${API_URL}/media`, (route) => route.abort(), { times: 1 })
  await addPhotos(page, ['twintip-board', 'wing', 'wetsuit'])
  await getButton(page, 'photos.retryUpload', { number: 3 }).waitFor()
  await saveScreenshot(page, 'ad-editor-uploads')

  await getButton(page, 'common.close').click()
  await saveScreenshot(page, 'ad-editor-leave')
  await page.goto('/my-ads')
  await page.getByText('Wetsuit 4/3').waitFor()
  await saveScreenshot(page, 'my-ads-unfinished')
  await page.getByText(translate('listings.unfinished')).click()
  await saveScreenshot(page, 'ad-editor-restored')
})

test('denied camera', async ({ page }) => {
  await signIn(page)
  await page.goto('/ad-editor/ad-wing')
  await getButton(page, 'photos.add', { count: 6 }).click()
  await page.evaluate(() => window.services.photos.setPermissionGranted(false))
  await page.getByRole('menuitem', { name: translate('photos.takePhoto') }).click()
  await saveScreenshot(page, 'ad-editor-camera-denied')
})
