import { expect, test } from '../support'

test('the offline banner follows the connection', async ({ page, context }) => {
  await page.goto('/my-space')
  await expect(page.getByRole('tab', { name: 'Wind' })).toBeVisible()

  await context.setOffline(true)

  await expect(page.getByText(/^You're offline\./)).toBeVisible()
})
