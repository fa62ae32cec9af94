import {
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

const getButton = (page, key) => page.getByRole('button', { name: translate(key), exact: true })
const openHistory = (page) =>
  page.getByRole('tab', { name: translate('alerts.panes.history') }).click()

test('alerts of a member', async ({ page, context }) => {
  await installLocalizedSession(page, await getSession('member1@refolo.test'))
  await page.goto('/alerts')
  await expect(page.getByText('Capo Peloro')).toBeVisible()
  await saveScreenshot(page, 'alerts-permission')
  await getButton(page, 'alerts.push.allow').click()
  await saveScreenshot(page, 'alerts-list')
  await openHistory(page)
  await saveScreenshot(page, 'alerts-history')

  await page.getByRole('tab', { name: translate('alerts.panes.alerts') }).click()
  await page.getByRole('button', { name: /^Punta Pellaro/ }).click()
  await saveScreenshot(page, 'alerts-editor')
  await page.getByRole('switch', { name: translate('alerts.editor.limitHours') }).click()
  await page.getByRole('button', { name: /21:00$/ }).click()
  await page.getByRole('menuitem', { name: '02:00' }).click()
  await page.getByText(translate('alerts.editor.overnight')).scrollIntoViewIfNeeded()
  await saveScreenshot(page, 'alerts-editor-hours')
  await context.setOffline(true)
  await saveScreenshot(page, 'alerts-editor-offline')
})

test('first alert', async ({ page }) => {
  await installLocalizedSession(page, await createMember())
  await page.goto('/alerts')
  await openHistory(page)
  await saveScreenshot(page, 'alerts-history-empty')
  await page.getByRole('tab', { name: translate('alerts.panes.alerts') }).click()
  await saveScreenshot(page, 'alerts-empty')

  await getButton(page, 'alerts.add').click()
  await getButton(page, 'alerts.editor.save').click()
  await saveScreenshot(page, 'alerts-editor-invalid')
  await page.getByRole('button', { name: /^Spot/ }).click()
  await page.getByRole('menuitem', { name: 'Scaletta Zanclea' }).click()
  await saveScreenshot(page, 'alerts-editor-no-readings')
  await page.evaluate(() => window.services.push.setPermission('denied'))
  await getButton(page, 'alerts.editor.save').click()
  await expect(page.getByText(translate('alerts.saved.deniedTitle'))).toBeVisible()
  await saveScreenshot(page, 'alerts-denied')
})

test('alert limit without a push transport', async ({ page }) => {
  const session = await createMember()
  const body = { spotId: 'villa-san-giovanni', minKn: 60, directions: ['N', 'E', 'S', 'SSW', 'SW'] }
  await Promise.all(
    Array.from({ length: 10 }, () => callApi('POST', '/me/alerts', { session, body }))
  )
  await callApi('PATCH', '/me', { session, body: { units: 'kmh' } })
  await installLocalizedSession(page, session)
  const region = await callApi('GET', '/region')
  await overrideResponse(page, '/region', { ...region, isPushAvailable: false })

  await page.goto('/alerts')
  await getButton(page, 'alerts.add').click()
  await saveScreenshot(page, 'alerts-limit')
  await page.goto('/alerts/edit?spotId=gallico')
  await expect(getButton(page, 'alerts.editor.save')).toBeDisabled()
  await saveScreenshot(page, 'alerts-editor-limit')
})

test('editor of a deleted alert', async ({ page }) => {
  await installLocalizedSession(page, await createMember())
  await page.goto('/alerts/edit?alertId=deleted')
  await expect(page.getByText(translate('alerts.editor.notFound'))).toBeVisible()
  await saveScreenshot(page, 'alerts-editor-not-found')
})

test('alerts signed out', async ({ page }) => {
  await page.goto('/alerts')
  await expect(page.getByText(translate('alerts.signedOutTitle'))).toBeVisible()
  await saveScreenshot(page, 'alerts-signed-out')
})

for (const state of ['loading', 'error']) {
  test(`alerts ${state}`, async ({ page }) => {
    await installLocalizedSession(page, await getSession('member1@refolo.test'))
    await overrideResponse(page, '/me/alerts', state)
    await page.goto('/alerts')
    await expect(page.getByRole('heading', { name: translate('alerts.title') })).toBeVisible()
    await saveScreenshot(page, `alerts-${state}`)
    await page.goto('/alerts/edit?alertId=unloaded')
    await page.getByRole('heading', { name: translate('alerts.editor.title') }).waitFor()
    await saveScreenshot(page, `alerts-editor-${state}`)
  })
}
