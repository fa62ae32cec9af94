import { callApi, createMember, expect, installSession, test } from '../support'
import { addPhotos } from '../support/market'

const getButton = (page, name) => page.getByRole('button', { name })

test('a submitted report appears on its spot with its photo', async ({ page }) => {
  await installSession(page, await createMember('Nina V.'))
  await page.goto('/spots/grotte')
  await getButton(page, 'Report conditions').click()
  await page.getByRole('radio', { name: 'Waves' }).click()
  await page.getByRole('radio', { name: 'West', exact: true }).click()
  await page.getByRole('textbox', { name: 'Comment' }).fill('Steep sets on the bar.')
  await addPhotos(page, ['session-windsurf'], 1)
  await expect(getButton(page, 'Remove photo 1')).toBeVisible()

  await getButton(page, 'Send report').click()

  await expect(getButton(page, 'Enlarge the photo by Nina V.')).toBeVisible()
  await expect(page.getByText('Steep sets on the bar.')).toBeVisible()
  await expect(page.getByText('kn from W · Waves')).toBeVisible()
})

test('a report from another phone stops this one with the time remaining', async ({ page }) => {
  const session = await createMember()
  await installSession(page, session)
  await page.goto('/spots/ganzirri/report')
  await page.getByRole('radio', { name: 'Flat' }).click()
  await page.getByRole('radio', { name: 'North', exact: true }).click()
  const body = { speedKn: 12, dir: 'N', seaState: 'flat' }
  await callApi('POST', '/spots/ganzirri/reports', { session, body })

  await getButton(page, 'Send report').click()

  await expect(page.getByText(/You can report again in 30 min/)).toBeVisible()
})
