import {
  callApi,
  createMember,
  installLocalizedSession,
  overrideResponse,
  saveScreenshot,
  test,
  translate
} from '../support'

const clickButton = (page, key) => page.getByRole('button', { name: translate(key) }).click()

async function signIn(page) {
  const session = await createMember()
  await installLocalizedSession(page, session)
  return session
}

test('report and block', async ({ page }) => {
  await signIn(page)
  await page.goto('/crew-posts/winter-series-crew')
  await clickButton(page, 'crew.detail.blockMember')
  await saveScreenshot(page, 'moderation-block')
  await clickButton(page, 'common.cancel')
  await clickButton(page, 'crew.detail.reportPost')
  await clickButton(page, 'moderation.report.submit')
  await saveScreenshot(page, 'moderation-report-invalid')
  await page.getByText(translate('moderation.reasons.fraud.title'), { exact: true }).click()
  await saveScreenshot(page, 'moderation-report')
})

test('blocked users', async ({ page }) => {
  const session = await signIn(page)
  await page.goto('/blocked-users')
  await page.getByText(translate('moderation.blocks.emptyTitle')).waitFor()
  await saveScreenshot(page, 'moderation-blocks-empty')
  const longNameMember = await createMember('Massimiliano Della Rovere Castiglioni')
  for (const blockedId of ['charter-deals', longNameMember.user.id]) {
    await callApi('POST', '/me/blocks', { session, body: { blockedId } })
  }
  await page.reload()
  await page.getByText('Charter Deals').waitFor()
  await saveScreenshot(page, 'moderation-blocks')
})

test('blocked users signed out', async ({ page }) => {
  await page.goto('/blocked-users')
  await page.getByText(translate('moderation.blocks.signedOutTitle')).waitFor()
  await saveScreenshot(page, 'moderation-blocks-signed-out')
})

for (const state of ['loading', 'error']) {
  test(`blocked users ${state}`, async ({ page }) => {
    await signIn(page)
    await overrideResponse(page, '/me/blocks', state)
    await page.goto('/blocked-users')
    await page.getByRole('heading', { name: translate('moderation.blocks.title') }).waitFor()
    await saveScreenshot(page, `moderation-blocks-${state}`)
  })
}
