import { randomUUID } from 'node:crypto'

import { callApi, createMember, expect, installSession, test } from '../support'
import { createCrewPost } from '../support/crew'

const createTitle = (prefix) => `${prefix} ${randomUUID().slice(0, 8)}`
const clickButton = (page, name) => page.getByRole('button', { name }).click()
const getItem = (page, title) => page.getByRole('button', { name: title })

function createAd(session) {
  const body = {
    title: createTitle('Kite'),
    description: 'Complete with bar and bag.',
    category: 'kite',
    condition: 'used',
    priceCents: 15_000,
    town: 'Messina',
    status: 'active'
  }
  return callApi('POST', '/ads', { session, body })
}

async function sendReport(page) {
  await page.getByRole('radio', { name: /Spam/ }).click()
  await clickButton(page, 'Send report')
  await expect(page.getByText(/^Thank you/)).toBeVisible()
}

/** Opens the thread of `sender` about a new crew post of `recipient`, with one message. */
async function createConversation(sender, recipient, text) {
  const post = await createCrewPost(recipient)
  const body = { subjectType: 'crew', subjectId: post.id }
  const thread = await callApi('POST', '/threads', { session: sender, body })
  await callApi('POST', `/threads/${thread.id}/messages`, { session: sender, body: { text } })
  return thread
}

test("check 9: blocking hides a member's ads and stops their messages", async ({
  page,
  browser
}) => {
  const [blocker, seller] = [await createMember('Anna'), await createMember('Bruno')]
  const otherAd = await createAd(await createMember())
  const sellerAd = await createAd(seller)
  const thread = await createConversation(seller, blocker, 'Hello')
  const sellerPage = await browser.newPage()
  await installSession(sellerPage, seller)
  await sellerPage.goto(`/threads/${thread.id}`)
  await sellerPage.getByLabel('Message', { exact: true }).fill('Are you there?')
  await installSession(page, blocker)
  await page.goto('/community')
  await getItem(page, sellerAd.title).click()

  await clickButton(page, 'Block seller')
  await page.getByTestId('confirm-button').click()

  await expect(getItem(page, otherAd.title)).toBeVisible()
  await expect(getItem(page, sellerAd.title)).toBeHidden()
  await clickButton(sellerPage, 'Send')
  await expect(
    sellerPage.getByText("You can't send messages to this member.").first()
  ).toBeVisible()
  const { items } = await callApi('GET', `/threads/${thread.id}/messages`, { session: seller })
  expect(items.map((message) => message.text)).toEqual(['Hello'])
  await sellerPage.close()
})

test('check 10: a crew post reported by three members leaves the board', async ({ page }) => {
  const otherPost = await createCrewPost(await createMember(), { title: createTitle('Helm') })
  const post = await createCrewPost(await createMember(), { title: createTitle('Trimmer') })
  const body = { targetType: 'crew', targetId: post.id, reason: 'fraud' }
  await callApi('POST', '/reports', { session: await createMember(), body })
  await callApi('POST', '/reports', { session: await createMember(), body })
  await installSession(page, await createMember())
  await page.goto('/community?section=crew')
  await getItem(page, post.title).click()

  await clickButton(page, 'Report post')
  await sendReport(page)

  await clickButton(page, 'Back')
  await expect(getItem(page, otherPost.title)).toBeVisible()
  await expect(getItem(page, post.title)).toBeHidden()
  const visitorList = await callApi('GET', '/crew-posts')
  expect(visitorList.items.map(({ id }) => id)).not.toContain(post.id)
})

test("unblocking brings a member's ads back", async ({ page }) => {
  const [blocker, seller] = [await createMember(), await createMember('Bruno')]
  const ad = await createAd(seller)
  await callApi('POST', '/me/blocks', { session: blocker, body: { blockedId: seller.user.id } })
  await installSession(page, blocker)
  await page.goto('/community')
  await page.getByRole('tab', { name: 'My Space' }).click()
  await clickButton(page, 'Blocked users')

  await clickButton(page, 'Unblock Bruno')

  await expect(page.getByText("You haven't blocked anyone")).toBeVisible()
  await clickButton(page, 'Back')
  await page.getByRole('tab', { name: 'Community' }).click()
  await expect(getItem(page, ad.title)).toBeVisible()
})

test('a reported message leaves the open conversation', async ({ page }) => {
  const recipient = await createMember()
  const thread = await createConversation(await createMember(), recipient, 'Send a deposit')
  await installSession(page, recipient)
  await page.goto(`/threads/${thread.id}`)
  await page.getByText('Send a deposit').click({ delay: 700 })

  await page.getByRole('menuitem', { name: /Report/ }).click()
  await sendReport(page)

  await expect(page.getByLabel('Message', { exact: true })).toBeVisible()
  await expect(page.getByText('Send a deposit')).toBeHidden()
})
