import { callApi, createMember, expect, installSession, test } from '../support'

const EVENT = { id: 'pellaro-big-air-open', title: 'Pellaro big air open' }

test('check 8: an added event appears in My Season, and removing it empties it', async ({
  page
}) => {
  await installSession(page, await createMember())
  await page.goto('/schedule')
  await page.getByText(EVENT.title).click()

  await page.getByRole('button', { name: 'Add to My Season' }).click()
  await expect(page.getByText('Added to My Season.')).toBeVisible()
  await page.goto('/my-season')

  await expect(page.getByText(EVENT.title)).toBeVisible()

  await page.getByRole('button', { name: `Remove ${EVENT.title} from My Season` }).click()

  await expect(page.getByText('Your season is empty')).toBeVisible()
})

test('My Season is shared as an iCalendar file', async ({ page }) => {
  const session = await createMember()
  await callApi('PUT', `/me/season/${EVENT.id}`, { session })
  await installSession(page, session)
  await page.goto('/my-season')

  await page.getByRole('button', { name: 'Export to calendar' }).click()

  await expect
    .poll(() => page.evaluate(() => window.services.sharing.sharedItems))
    .toEqual([
      {
        fileName: 'refolo-my-season.ics',
        mimeType: 'text/calendar',
        text: expect.stringContaining(`SUMMARY:${EVENT.title}\r\n`)
      }
    ])
})

test('an event that was never opened is readable offline', async ({ page, context }) => {
  await page.goto('/schedule')
  await expect(page.getByText(EVENT.title)).toBeVisible()
  await context.setOffline(true)

  await page.getByText(EVENT.title).click()

  await expect(page.getByText('Kite Club La Punta')).toBeVisible()
})
