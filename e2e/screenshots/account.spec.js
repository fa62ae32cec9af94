import { randomUUID } from 'node:crypto'

import {
  API_URL,
  callApi,
  createMember,
  getSession,
  installLocalizedSession,
  overrideResponse,
  saveScreenshot,
  SIGN_IN_CODE,
  test,
  translate
} from '../support'

const clickButton = (page, key) => page.getByRole('button', { name: translate(key) }).click()
const waitForText = (page, key) => page.getByText(translate(key)).last().waitFor()

async function submitAddress(page) {
  await page.getByLabel(translate('account.email')).fill(`${randomUUID().slice(0, 8)}@refolo.test`)
  await clickButton(page, 'account.signIn.sendCode')
}

test('visitor', async ({ page }) => {
  await page.goto('/my-space')
  await waitForText(page, 'account.welcome.title')
  await saveScreenshot(page, 'account-my-space-visitor')
  await clickButton(page, 'account.preferences.title')
  await saveScreenshot(page, 'account-preferences-visitor')
  await page.goto('/account')
  await waitForText(page, 'account.signedOutMessage')
  await saveScreenshot(page, 'account-signed-out')
})

test('sign-in', async ({ page }) => {
  await page.goto('/sign-in')
  await waitForText(page, 'account.signIn.emailTitle')
  await saveScreenshot(page, 'account-sign-in-address')
  await submitAddress(page)
  const codeField = page.getByLabel(translate('account.signIn.codeLabel'))
  await codeField.fill('481')
  await saveScreenshot(page, 'account-sign-in-code')
  await codeField.fill('481516')
  await page.getByRole('alert').waitFor()
  await saveScreenshot(page, 'account-sign-in-wrong-code')
  await codeField.fill(SIGN_IN_CODE)
  await waitForText(page, 'account.signIn.profileTitle')
  await saveScreenshot(page, 'account-sign-in-profile')
  await clickButton(page, 'account.signIn.join')
  await saveScreenshot(page, 'account-sign-in-profile-invalid')
  await clickButton(page, 'common.close')
  await page.getByRole('tab', { name: translate('tabs.MySpace') }).click()
  await saveScreenshot(page, 'account-my-space-unfinished')
})

test('sign-in unreachable', async ({ page }) => {
  await overrideResponse(page, '/auth/code', 'error')
  await page.goto('/sign-in')
  await submitAddress(page)
  await page.getByRole('alert').waitFor()
  await saveScreenshot(page, 'account-sign-in-error')
})

test('sign-in after a 401', async ({ page }) => {
  const session = await createMember()
  await installLocalizedSession(page, session)
  await page.goto('/my-space')
  await page.getByText(session.user.displayName).waitFor()
  await callApi('DELETE', '/auth/session', { session })
  await page.reload()
  await waitForText(page, 'account.signIn.emailMessage_expired')
  await saveScreenshot(page, 'account-sign-in-expired')
})

test('member', async ({ page }) => {
  await installLocalizedSession(page, await getSession('member1@refolo.test'))
  await page.goto('/my-space')
  await page.getByText('Giulia R.').waitFor()
  await saveScreenshot(page, 'account-my-space')
  await clickButton(page, 'account.preferences.title')
  await saveScreenshot(page, 'account-preferences')
  await clickButton(page, 'account.preferences.homeSpot')
  await saveScreenshot(page, 'account-home-spot')
  await page.goto('/account')
  await waitForText(page, 'account.email')
  await saveScreenshot(page, 'account')
  await clickButton(page, 'account.signOut')
  await saveScreenshot(page, 'account-sign-out')
  await clickButton(page, 'common.cancel')
  await clickButton(page, 'account.name')
  await saveScreenshot(page, 'account-name')
  await clickButton(page, 'common.close')
  await clickButton(page, 'account.deletion.title')
  await saveScreenshot(page, 'account-delete')
  await clickButton(page, 'account.deletion.submit')
  await saveScreenshot(page, 'account-delete-confirmation')
})

test('about', async ({ page }) => {
  await page.goto('/about')
  await waitForText(page, 'account.about.contact')
  await saveScreenshot(page, 'account-about')
  await clickButton(page, 'account.about.licenses')
  await saveScreenshot(page, 'account-licenses')
  await page.getByText('Roboto Condensed').click()
  await saveScreenshot(page, 'account-license')
})

test('public pages', async ({ page }) => {
  for (const pageName of ['terms', 'privacy', 'contact', 'delete-account']) {
    await page.goto(`${API_URL}/${pageName}`)
    await saveScreenshot(page, `page-${pageName}`)
  }
  await page.getByRole('textbox').fill(`${randomUUID().slice(0, 8)}@refolo.test`)
  await page.getByRole('button').click()
  await page.locator('#code').fill('000000')
  await page.getByRole('button').click()
  await page.getByRole('alert').waitFor()
  await saveScreenshot(page, 'page-delete-account-wrong-code')
  await page.locator('#code').fill(SIGN_IN_CODE)
  await page.getByRole('button').click()
  await saveScreenshot(page, 'page-delete-account-result')
})
