import { randomUUID } from 'node:crypto'

import { callApi, createMember, expect, installSession, SIGN_IN_CODE, test } from '../support'
import { createCrewPost } from '../support/crew'
import { createAd } from '../support/market'

async function sendMessage(page, text) {
  await page.getByLabel('Message', { exact: true }).fill(text)
  await page.getByRole('button', { name: 'Send' }).click()
}

/** Opens a sailor's conversation with a skipper in `page`. Returns a way to write as the skipper. */
async function openConversation(page, firstTexts) {
  const [skipper, sailor] = [await createMember('Skipper'), await createMember('Sailor')]
  const post = await createCrewPost(skipper)
  const body = { subjectType: 'crew', subjectId: post.id }
  const thread = await callApi('POST', '/threads', { session: sailor, body })
  const sendAsSkipper = (text) =>
    callApi('POST', `/threads/${thread.id}/messages`, { session: skipper, body: { text } })
  for (const text of firstTexts) await sendAsSkipper(text)
  await installSession(page, sailor)
  await page.goto(`/threads/${thread.id}`)
  await expect(page.getByLabel('Message', { exact: true })).toBeEditable()
  return sendAsSkipper
}

test('two members chat about a crew post', async ({ page, browser }) => {
  const [skipper, sailor] = [await createMember('Skipper'), await createMember('Sailor')]
  const post = await createCrewPost(skipper)
  const skipperPage = await browser.newPage()
  await installSession(skipperPage, skipper)
  await skipperPage.goto('/community')
  await installSession(page, sailor)
  await page.goto(`/crew-posts/${post.id}`)

  await page.getByRole('button', { name: 'Contact' }).click()
  await sendMessage(page, 'Is the place still free?')

  await expect(skipperPage.getByRole('tab', { name: 'Community, 1 unread message' })).toBeVisible()
  await skipperPage.getByRole('button', { name: /^Messages/ }).click()
  await skipperPage.getByRole('button', { name: /Is the place still free/ }).click()
  await sendMessage(skipperPage, 'Yes, come aboard.')

  await expect(page.getByText('Yes, come aboard.')).toBeVisible()
  await expect(page.getByText('Is the place still free?')).toHaveCount(1)
  await expect
    .poll(() => callApi('GET', '/me/unread-count', { session: skipper }))
    .toEqual({ count: 0 })
  await skipperPage.close()
})

test('a visitor taps Contact, registers and sends a first message', async ({ page }) => {
  const seller = await createMember('Seller')
  const ad = await createAd(seller)
  await page.goto(`/ads/${ad.id}`)

  await page.getByRole('button', { name: 'Contact' }).click()
  await page.getByLabel('E-mail address').fill(`${randomUUID()}@refolo.test`)
  await page.getByRole('button', { name: 'Send code' }).click()
  await page.getByLabel('6-digit code').fill(SIGN_IN_CODE)
  await page.getByLabel('Display name').fill('New Buyer')
  await page.getByRole('checkbox').click()
  await page.getByRole('button', { name: 'Join Refolo' }).click()
  await sendMessage(page, 'Is it still for sale?')

  await expect
    .poll(async () => (await callApi('GET', '/threads', { session: seller })).items)
    .toMatchObject([{ subjectId: ad.id, lastMessage: { text: 'Is it still for sale?' } }])
})

test('reconnecting fetches what was missed', async ({ page, context }) => {
  const sendAsSkipper = await openConversation(page, ['Text 1'])
  await expect(page.getByText('Text 1')).toBeVisible()
  await context.setOffline(true)
  await expect(page.getByLabel('Message', { exact: true })).not.toBeEditable()
  await sendAsSkipper('Text 2')
  await sendAsSkipper('Text 3')

  await context.setOffline(false)

  await expect(page.getByText(/^Text \d/)).toHaveText(['Text 3', 'Text 2', 'Text 1'])
})

test('scrolling pages back through the history', async ({ page }) => {
  await openConversation(
    page,
    Array.from({ length: 50 }, (_, index) => `Text ${index + 1}`)
  )
  await page.getByText('Text 50').hover()

  await expect(async () => {
    await page.mouse.wheel(0, -1000)
    await expect(page.getByText('Text 1', { exact: true })).toBeInViewport({ timeout: 500 })
  }).toPass()
})

test('a reported message disappears for its reporter', async ({ page }) => {
  const sendAsSkipper = await openConversation(page, ['Welcome'])
  await sendAsSkipper('Send me a deposit')

  await page.getByText('Send me a deposit').click()
  await page.getByRole('menuitem', { name: 'Report message' }).click()
  await page.getByRole('radio', { name: /fraud/i }).click()
  await page.getByRole('button', { name: 'Send report' }).click()

  await expect(page.getByText('Welcome')).toBeVisible()
  await expect(page.getByText('Send me a deposit')).toHaveCount(0)
})
