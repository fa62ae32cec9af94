import { randomUUID } from 'node:crypto'

import {
  API_URL,
  callApi,
  createMember,
  expect,
  installSession,
  readSendLog,
  runFlask,
  SIGN_IN_CODE,
  test
} from '../support'
import { createCrewPost } from '../support/crew'

const clickButton = (page, name) => page.getByRole('button', { name }).click()
const getAccount = (session) => callApi('GET', '/me', { session })
const getAccountError = (session) => getAccount(session).catch((error) => error.message)

async function enterAddressAndCode(page, email) {
  await page.getByLabel('E-mail address').fill(email)
  await clickButton(page, 'Send code')
  await page.getByLabel('6-digit code').fill(SIGN_IN_CODE)
}

async function registerAccount(page) {
  await enterAddressAndCode(page, `${randomUUID()}@refolo.test`)
  await page.getByLabel('Display name').fill('New Sailor')
  await page.getByRole('checkbox').click()
  await clickButton(page, 'Join Refolo')
}

async function openAsNewMember(page, path) {
  const session = await createMember()
  await installSession(page, session)
  await page.goto(path)
  return session
}

test('the action that a visitor tried carries on after their first sign-in', async ({ page }) => {
  const post = await createCrewPost(await createMember())
  await page.goto(`/crew-posts/${post.id}`)
  await clickButton(page, 'Report post')

  await registerAccount(page)

  await expect(page.getByText("What's wrong with this post?")).toBeVisible()
})

test('closing sign-in discards the action that a visitor tried', async ({ page }) => {
  const member = await createMember('Returning Sailor')
  const post = await createCrewPost(member)
  await page.goto(`/crew-posts/${post.id}`)
  await clickButton(page, 'Report post')
  await clickButton(page, 'Close')
  await clickButton(page, 'Back')
  await page.getByRole('tab', { name: 'My Space' }).click()
  await clickButton(page, 'Sign in')

  await enterAddressAndCode(page, member.user.email)

  await expect(page.getByText('Returning Sailor')).toBeVisible()
  await expect(page.getByText("What's wrong with this post?")).toBeHidden()
})

test("a new account adopts the phone's preferences", async ({ page }) => {
  await page.goto('/my-space')
  await clickButton(page, /Preferences/)
  await page.getByRole('tab', { name: 'km/h' }).click()
  await clickButton(page, 'Back')
  await clickButton(page, 'Sign in')

  await registerAccount(page)

  await expect(page.getByText('New Sailor')).toBeVisible()
  const token = await page.evaluate(() => window.services.keychain.readToken())
  await expect.poll(() => getAccount({ token })).toMatchObject({ units: 'kmh' })
})

test('a preference changed offline reaches the account', async ({ page, context }) => {
  const session = await openAsNewMember(page, '/preferences')
  await page.getByText('Speed unit').waitFor()
  await context.setOffline(true)
  await page.getByRole('tab', { name: 'm/s' }).click()

  await context.setOffline(false)

  await expect.poll(() => getAccount(session)).toMatchObject({ units: 'ms' })
})

test('a sign-out made offline revokes the token on reconnection', async ({ page, context }) => {
  const session = await openAsNewMember(page, '/account')
  await page.getByText('Display name').waitFor()
  await context.setOffline(true)
  await clickButton(page, 'Sign out')
  await page.getByTestId('confirm-button').click()
  await expect(page.getByText('Make Refolo yours')).toBeVisible()

  await context.setOffline(false)

  await expect.poll(() => getAccountError(session)).toMatch(/answered 401/)
})

test('a revoked token reopens sign-in', async ({ page }) => {
  const session = await createMember()
  await installSession(page, session)
  await callApi('DELETE', '/auth/session', { session })

  await page.goto('/my-space')

  await expect(page.getByLabel('E-mail address')).toBeVisible()
})

test('deleting the account in the app removes its posts', async ({ page }) => {
  const session = await openAsNewMember(page, '/account/delete')
  const post = await createCrewPost(session)

  await clickButton(page, 'Delete my account')
  await page.getByTestId('confirm-button').click()

  await expect(page.getByText('Make Refolo yours')).toBeVisible()
  await runFlask('run-job', 'accounts.erase_deleted_users')
  await expect(callApi('GET', `/crew-posts/${post.id}`)).rejects.toThrow(/answered 404/)
})

test('the public page deletes an account by e-mail code', async ({ page }) => {
  const session = await createMember()
  await page.goto(`${API_URL}/delete-account`)
  await page.getByLabel(/e-mail address/).fill(session.user.email)
  await clickButton(page, 'Send code')
  const codeField = page.getByLabel('6-digit code')
  await codeField.waitFor()
  const mail = readSendLog('mail').findLast(({ to }) => to[0] === session.user.email)

  await codeField.fill(mail.body.match(/\d{6}/)[0])
  await clickButton(page, 'Delete my account')

  await expect(page.getByRole('heading', { name: 'Your account has been deleted' })).toBeVisible()
  expect(await getAccountError(session)).toMatch(/answered 401/)
})
