import {
  createMember,
  expect,
  getSession,
  installLocalizedSession,
  overrideResponse,
  saveScreenshot,
  test,
  translate
} from '../support'

const STATES = { loading: 'loading', error: 'error', empty: { items: [], nextCursor: null } }

test('schedule and season of a member', async ({ page }) => {
  await installLocalizedSession(page, await getSession('member1@refolo.test'))
  await page.goto('/schedule')
  await expect(page.getByText('Seabed clean-up day')).toBeVisible()
  await saveScreenshot(page, 'schedule')
  await page.getByRole('radio', { name: translate('sports.sailing') }).click()
  await saveScreenshot(page, 'schedule-filtered')
  await page.getByText('Club series, races 3 and 4').click()
  await saveScreenshot(page, 'schedule-event-saved')

  await page.goto('/my-season')
  await expect(page.getByText('Pellaro big air open')).toBeVisible()
  await saveScreenshot(page, 'schedule-season')
})

test('schedule signed out', async ({ page }) => {
  await page.goto('/events/pellaro-big-air-open')
  await expect(page.getByText('Kite Club La Punta')).toBeVisible()
  await saveScreenshot(page, 'schedule-event')

  await page.goto('/events/deleted')
  await expect(page.getByText(translate('states.notFoundTitle'))).toBeVisible()
  await saveScreenshot(page, 'schedule-event-not-found')

  await page.goto('/my-season')
  await expect(page.getByText(translate('schedule.season.signedOutTitle'))).toBeVisible()
  await saveScreenshot(page, 'schedule-season-signed-out')
})

test('empty season offline', async ({ page, context }) => {
  await installLocalizedSession(page, await createMember())
  await page.goto('/my-season')
  await expect(page.getByText(translate('schedule.season.emptyTitle'))).toBeVisible()
  await context.setOffline(true)
  await saveScreenshot(page, 'schedule-season-empty')
})

for (const [stateName, state] of Object.entries(STATES)) {
  test(`schedule ${stateName}`, async ({ page }) => {
    await overrideResponse(page, '/events', state)
    await page.goto('/schedule')
    await expect(page.getByRole('heading', { name: translate('tabs.Schedule') })).toBeVisible()
    await saveScreenshot(page, `schedule-${stateName}`)
  })
}

for (const state of ['loading', 'error']) {
  test(`season and event ${state}`, async ({ page }) => {
    await installLocalizedSession(page, await createMember())
    await overrideResponse(page, '/me/season', state)
    await overrideResponse(page, '/events/unloaded', state)
    await page.goto('/my-season')
    await page.getByRole('heading', { name: translate('schedule.season.title') }).waitFor()
    await saveScreenshot(page, `schedule-season-${state}`)
    await page.goto('/events/unloaded')
    await page.getByRole('heading', { name: translate('schedule.event.title') }).waitFor()
    await saveScreenshot(page, `schedule-event-${state}`)
  })
}
