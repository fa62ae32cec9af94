import { callApi, createMember, expect, installSession, test } from '../support'
import { createCrewPost, getFutureDate } from '../support/crew'

async function openBoard(page, session) {
  await installSession(page, session)
  await page.goto('/community')
  await page.getByRole('tab', { name: 'Crew' }).click()
}

test('a skipper publishes a post with the picked calendar dates', async ({ page }) => {
  const skipper = await createMember('Skipper')
  const date = getFutureDate(20)
  await openBoard(page, skipper)

  await page.getByRole('button', { name: 'New post' }).click()
  await page.getByLabel('Title', { exact: true }).fill('Bowman for the Aeolian race')
  await page.getByRole('button', { name: /^From/ }).click()
  await page.getByLabel('Date picker').fill(date)
  await page.getByRole('radio', { name: 'Scilla' }).click()
  await page.getByRole('button', { name: 'Publish' }).click()
  await page.getByRole('button', { name: 'Back' }).click()

  await expect(page.getByRole('button', { name: /Bowman for the Aeolian race/ })).toBeVisible()
  const { items } = await callApi('GET', '/me/crew-posts', { session: skipper })
  expect(items).toMatchObject([{ fromDate: date, toDate: date, port: 'Scilla' }])
})

test('an edit shows on the post', async ({ page }) => {
  const skipper = await createMember('Skipper')
  const post = await createCrewPost(skipper)
  await installSession(page, skipper)
  await page.goto(`/crew-posts/${post.id}`)

  await page.getByRole('button', { name: 'Edit' }).click()
  await page.getByRole('button', { name: 'One more place' }).click()
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByText('2 places')).toBeVisible()
})

test('a closed post leaves the board', async ({ page }) => {
  const skipper = await createMember('Skipper')
  const { title } = await createCrewPost(skipper, { title: 'Pit for the harbour trophy' })
  await openBoard(page, skipper)

  await page.getByText(title).click()
  await page.getByRole('button', { name: 'Close post' }).click()
  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible()
  await page.getByRole('button', { name: 'Back' }).click()

  await expect(page.getByText(title)).toHaveCount(0)
})
