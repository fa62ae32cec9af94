import { API_URL, callApi, createMember, expect, installSession, test } from '../support'
import { addPhotos, createAd, fillAdForm } from '../support/market'

const getButton = (page, name) => page.getByRole('button', { name })
const listOwnAds = async (session) => (await callApi('GET', '/me/ads', { session })).items

async function signInNewMember(page) {
  const session = await createMember()
  await installSession(page, session)
  return session
}

test('check 2: a new ad with 2 photos appears in Market and My Ads as active', async ({ page }) => {
  const session = await signInNewMember(page)
  await page.goto('/community')
  await getButton(page, 'Post an ad').click()
  await addPhotos(page, ['kite', 'twintip-board'])
  await fillAdForm(page, { title: 'Kite and board set', price: '150' })

  await getButton(page, 'Publish').click()

  await expect(page.getByText('1 / 2')).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getButton(page, /Kite and board set/)).toContainText('€150')
  await page.getByRole('tab', { name: 'My Space' }).click()
  await getButton(page, /My Ads/).click()
  await expect(getButton(page, /Kite and board set/)).toContainText('Active')
  const [ad] = await listOwnAds(session)
  expect([ad.status, ad.priceCents, ad.photoUrls.length]).toEqual(['active', 15000, 2])
})

test('check 3: a sold ad shows its badge and has no Contact button', async ({ page, browser }) => {
  const ad = await createAd(await signInNewMember(page))
  const buyerPage = await browser.newPage()
  await buyerPage.goto(`/ads/${ad.id}`)
  await expect(getButton(buyerPage, 'Contact')).toBeVisible()
  await page.goto(`/ads/${ad.id}`)

  await getButton(page, 'Mark as sold').click()

  await expect(page.getByText('Sold', { exact: true })).toBeVisible()
  await buyerPage.reload()
  await expect(buyerPage.getByText('Sold', { exact: true })).toBeVisible()
  await expect(getButton(buyerPage, 'Contact')).toHaveCount(0)
  await buyerPage.close()
})

test('a draft with a failed upload is published after a restart', async ({ page }) => {
  const session = await signInNewMember(page)
  await page.route(`${API_URL}/media`, (route) => route.abort())
  await page.goto('/ad-editor')
  await addPhotos(page, ['wing'])
  await fillAdForm(page, { title: 'Wing after a restart', price: '25,25' })
  await expect(getButton(page, 'Upload photo 1 again')).toBeVisible()
  await page.waitForFunction(() => localStorage.getItem('persist:drafts').includes('Scilla'))

  await page.unrouteAll()
  await page.reload()
  await getButton(page, 'Publish').click()

  await expect(page.getByText('€25.25')).toBeVisible()
  expect((await listOwnAds(session))[0].photoUrls).toHaveLength(1)
})

test('a retry after a lost response keeps the edit and makes no second ad', async ({ page }) => {
  const session = await signInNewMember(page)
  await page.goto('/ad-editor')
  await fillAdForm(page, { title: 'Lost response', price: '150' })
  await page.route(`${API_URL}/ads`, async (route) => {
    await route.fetch()
    await route.abort()
  })
  await getButton(page, 'Publish').click()
  await expect(page.getByText(/can't be reached/)).toBeVisible()
  await page.unrouteAll()

  await page.getByRole('textbox', { name: 'Price' }).fill('140')
  await getButton(page, 'Publish').click()

  await expect(page.getByText('€140')).toBeVisible()
  expect(await listOwnAds(session)).toMatchObject([{ priceCents: 14000 }])
})

test('search ignores accents', async ({ page }) => {
  await createAd(await createMember(), { title: 'Bici da Città' })
  await page.goto('/community')

  await page.getByRole('searchbox').fill('citta')

  await expect(getButton(page, /€/)).toHaveText([/Bici da Città/])
})

test('the viewer opens the photo that was swiped to', async ({ page }) => {
  await page.goto('/ads/ad-kite')
  await getButton(page, 'Enlarge photo 1 of 3').hover()

  await page.mouse.wheel(390, 0)
  await expect(page.getByText('2 / 3')).toBeVisible()
  await getButton(page, 'Enlarge photo 2 of 3').click()

  await expect(page.getByRole('dialog').getByAltText('Photo 2')).toBeInViewport({ ratio: 0.9 })
})

test('a double tap zooms a photo', async ({ page }) => {
  await page.goto('/ads/ad-dinghy')
  await getButton(page, 'Enlarge photo 1 of 1').click()
  const photo = page.getByTestId('zoomable-photo')

  await photo.dblclick({ delay: 30 })

  await expect.poll(async () => (await photo.boundingBox()).width).toBe(390 * 2.5)
})

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true })

  test('a pinch zooms a photo', async ({ page, context }) => {
    await page.goto('/ads/ad-dinghy')
    await getButton(page, 'Enlarge photo 1 of 1').click()
    const photo = page.getByTestId('zoomable-photo')
    await photo.hover()
    const devTools = await context.newCDPSession(page)
    const sendTouches = (type, offsets) =>
      devTools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: offsets.map((offset, id) => ({ id, x: 195 + offset, y: 420 }))
      })

    await sendTouches('touchStart', [-30, 30])
    for (const offset of [45, 60, 90, 120, 150]) await sendTouches('touchMove', [-offset, offset])
    await sendTouches('touchEnd', [])

    await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(390 * 1.5)
  })
})
