import { API_URL, createMember, expect, SIGN_IN_CODE, test } from '../support'

const MAX_FIRST_SCREEN_BYTES = 250_000
const FIRST_PAGE_STORY_COUNT = 10

const getButton = (page, name) => page.getByRole('button', { name })

async function openEdition(page, title) {
  await getButton(page, title).click()
  await expect(page.getByRole('slider', { name: 'Page' })).toBeVisible()
}

test('check 1: a visitor reads the news, and the favourite toggle opens sign-in', async ({
  page
}) => {
  await page.goto('/')
  await getButton(page, /Forty boats ride the montante/).click()
  await expect(page.getByRole('heading', { name: 'The long way round' })).toBeVisible()

  await getButton(page, 'Add to favourites').click()

  await expect(getButton(page, 'Send code')).toBeVisible()
})

test('signing in completes the favourite that a visitor started', async ({ page }) => {
  const { user } = await createMember()
  await page.goto('/articles/red-gorgonians')
  await getButton(page, 'Add to favourites').click()

  await page.getByRole('textbox').fill(user.email)
  await getButton(page, 'Send code').click()
  await page.getByRole('textbox', { name: '6-digit code' }).fill(SIGN_IN_CODE)

  await expect(page.getByText('Saved to your favourites')).toBeVisible()
  await page.goto('/favourites')
  await expect(getButton(page, /The red gorgonians/)).toBeVisible()
})

test('the first news screen transfers under 250 KB', async ({ page }) => {
  const requests = []
  page.on('request', (request) => {
    if (request.url().startsWith(API_URL)) requests.push(request)
  })

  await page.goto('/')

  // The list renders a few rows beyond the screen, and their thumbnails count too.
  await expect(
    page.locator('img[src$="-small.jpg"]').nth(FIRST_PAGE_STORY_COUNT - 1)
  ).toBeAttached()
  const sizes = await Promise.all(requests.map((request) => request.sizes()))
  const byteCount = sizes.reduce(
    (total, size) => total + size.responseHeadersSize + size.responseBodySize,
    0
  )
  expect(byteCount).toBeLessThan(MAX_FIRST_SCREEN_BYTES)
})

test('scrolling the feed loads older stories', async ({ page }) => {
  await page.goto('/')
  await getButton(page, /Why Punta Pellaro blows/).hover()

  await expect(async () => {
    await page.mouse.wheel(0, 600)
    await expect(getButton(page, /every dolphin by its fin/)).toBeInViewport({ timeout: 500 })
  }).toPass()
})

test('an article that was never tapped opens offline', async ({ page, context }) => {
  await page.goto('/')
  await expect(getButton(page, /The red gorgonians/)).toBeVisible()
  await context.setOffline(true)

  await getButton(page, /The red gorgonians/).click()

  await expect(page.getByText(/^At thirty metres the forest is blue/)).toBeVisible()
})

test('a refolo link in an article opens the spot, and Back returns', async ({ page }) => {
  await page.goto('/articles/why-pellaro-blows')

  await page.getByRole('link', { name: 'live wind at Punta Pellaro' }).click()

  await expect(page.getByRole('heading', { name: 'Punta Pellaro', exact: true })).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(page.getByRole('heading', { name: /^Why Punta Pellaro blows/ })).toBeVisible()
})

test('a shared article opens a public page that links back to the app', async ({ page }) => {
  await page.goto('/articles/last-lookout')
  await getButton(page, 'Share').click()

  await page.goto(await page.evaluate(() => window.services.sharing.sharedItems[0].url))

  await expect(page.getByRole('heading', { name: /^The last lookout/ })).toBeVisible()
  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    'refolo://articles/last-lookout'
  )
})

test('a video plays, seeks and ends', async ({ page }) => {
  await page.goto('/videos')
  await getButton(page, /Under the rock of Scilla/).click()
  await expect(page.getByText('0:01', { exact: true })).toBeVisible()

  await getButton(page, 'Forward 10 seconds').click()

  await expect(getButton(page, 'Watch again')).toBeVisible({ timeout: 10_000 })
})

test('a cached edition reopens offline at the same page', async ({ page, context }) => {
  await page.goto('/editions')
  await openEdition(page, /Vento in poppa/)
  await getButton(page, 'Next page').click()
  await expect(page.getByRole('slider', { name: 'Page' })).toHaveAttribute('aria-valuenow', '2')
  await getButton(page, 'Back').click()
  await context.setOffline(true)

  await openEdition(page, /Vento in poppa/)

  await expect(page.getByRole('slider', { name: 'Page' })).toHaveAttribute('aria-valuenow', '2')
})

test('a fourth edition evicts the least recently opened one', async ({ page }) => {
  await page.goto('/editions')

  for (const title of ['Vento', 'In volo', 'Le ultime', 'Vento', 'Rotte']) {
    await openEdition(page, title)
    await getButton(page, 'Back').click()
  }

  await expect(getButton(page, 'Available offline')).toHaveText([/Vento/, /Le ultime/, /Rotte/])
  expect(await page.evaluate(() => window.services.files.listFiles())).toHaveLength(3)
})
