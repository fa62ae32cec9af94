import { API_URL, createMember, expect, installSession, test } from '../support'

const LEAD_STORY = /Forty boats ride the montante/

const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click()

/** Opens the news as a member, and waits until the feed and the tides are in phone storage. */
async function runOnlineSession(page) {
  await installSession(page, await createMember())
  await page.goto('/')
  await expect(page.getByRole('button', { name: LEAD_STORY })).toBeVisible()
  await page.waitForFunction(() =>
    /Tides[^(]*\([^)]*villa-san-giovanni/.test(localStorage.getItem('persist:offlineCache'))
  )
}

/** Restarts the app without a network. Its own files still load, as they would on a phone. */
async function restartOffline(page) {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'))
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close())
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }))
  await page.reload()
}

const DISCONNECT_BY_SCENARIO = {
  'airplane mode': (page) => page.context().setOffline(true),
  'a cold start without a network': restartOffline
}

for (const [scenario, disconnect] of Object.entries(DISCONNECT_BY_SCENARIO)) {
  test(`check 11: ${scenario} shows saved news and tides, and disables posting`, async ({
    page
  }) => {
    await runOnlineSession(page)

    await disconnect(page)

    await expect(page.getByText(/^You're offline\. Showing what was saved/)).toBeVisible()
    await expect(page.getByRole('button', { name: LEAD_STORY })).toBeVisible()
    await openTab(page, 'Sea')
    await expect(page.getByLabel(/^High water at/).first()).toBeVisible()
    await openTab(page, 'Community')
    await expect(page.getByRole('button', { name: 'Post an ad' })).toBeDisabled()
    await openTab(page, 'Crew')
    await expect(page.getByRole('button', { name: 'New post' })).toBeDisabled()
  })
}

test('an unreachable server keeps the saved news, with its age', async ({ page }) => {
  await runOnlineSession(page)

  await page.route(`${API_URL}/**`, (route) => route.abort('connectionrefused'))
  await page.reload()

  await expect(page.getByText(/^Couldn't refresh\. Showing what was saved/)).toBeVisible()
  await expect(page.getByRole('button', { name: LEAD_STORY })).toBeVisible()
})

test('saved news appears while the server has not answered', async ({ page }) => {
  await runOnlineSession(page)

  await page.route(`${API_URL}/**`, () => {})
  await page.reload({ waitUntil: 'domcontentloaded' })

  await expect(page.getByRole('button', { name: LEAD_STORY })).toBeVisible({ timeout: 10_000 })
})
