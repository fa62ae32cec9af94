import { writeFileSync } from 'node:fs'

import { expect, runFlask, test } from '../support'

const GUIDANCE = 'Guidance only. It does not replace official sources or navigation instruments.'
const DAY_MS = 86_400_000

const getRegionDate = (dayOffset) =>
  new Date(Date.now() + dayOffset * DAY_MS).toLocaleDateString('en-GB', { timeZone: 'Europe/Rome' })

test('check 7: an imported tide table is listed under the guidance notice', async ({
  page
}, testInfo) => {
  const [today, tomorrow] = [getRegionDate(0), getRegionDate(1)]
  const tablePath = testInfo.outputPath('maree.csv')
  const lines = [
    '\ufeffMaree di Scilla;;;',
    'Data;Ora;Tipo;Altezza (m)',
    `${today};04:42;Alta;0,31`,
    `${today};10:55;Bassa;-0,03`,
    `${tomorrow};05:31;Alta;0,30`
  ]
  writeFileSync(tablePath, lines.join('\r\n'))
  await runFlask('import-file', tablePath, '--port', 'scilla', '--zone', 'Europe/Rome')

  await page.goto('/sea')
  await page.getByRole('radio', { name: 'Scilla' }).click()
  await page.getByLabel('High water at 05:31, 0.30 m').scrollIntoViewIfNeeded()

  await expect(page.getByLabel('High water at 04:42, 0.31 m')).toHaveText(/High.*04:42.*0\.31 m/)
  await expect(page.getByLabel('Low water at 10:55, -0.03 m')).toHaveText(/Low.*10:55.*-0\.03 m/)
  await expect(page.getByLabel('High water at 05:31, 0.30 m')).toHaveText(/High.*05:31.*0\.30 m/)
  await expect(page.getByText(GUIDANCE)).toBeInViewport()
})

test('the chosen port is remembered and in view after a restart', async ({ page }) => {
  await page.goto('/sea')
  await page.getByRole('radio', { name: 'Villa San Giovanni' }).click()
  await page.waitForFunction(() =>
    localStorage.getItem('persist:preferences').includes('villa-san-giovanni')
  )

  await page.reload()

  const chip = page.getByRole('radio', { name: 'Villa San Giovanni' })
  await expect(chip).toBeChecked()
  await expect(chip).toBeInViewport()
})

test("every port's week is available offline without a visit to the Sea tab", async ({
  page,
  context
}) => {
  await page.goto('/')
  await page.waitForResponse(/ports\/villa-san-giovanni\/weather/, { timeout: 20_000 })
  await context.setOffline(true)

  await page.getByRole('tab', { name: 'Sea' }).click()
  await page.getByRole('radio', { name: 'Reggio Calabria' }).click()
  await page.getByRole('button', { name: 'Next 7 days' }).click()

  await expect(page.getByRole('heading', { name: 'Tides' })).toHaveCount(7)
  await expect(page.getByText('No times for this day')).toHaveCount(0)
})

test('the warning on the Wind tab opens its text on the Sea tab', async ({ page }) => {
  await page.goto('/wind')

  await page.getByRole('button', { name: /Yellow warning · Strong wind/ }).click()

  await expect(page.getByText(/Gusts of 30 to 35 knots/)).toBeVisible()
})
