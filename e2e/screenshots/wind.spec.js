import { callApi, expect, overrideResponse, saveScreenshot, test, translate } from '../support'

const HOUR_MS = 3_600_000
const EMPTY_PAGE = { items: [], nextCursor: null }

const getButton = (page, key) => page.getByRole('button', { name: translate(key), exact: true })

async function openMap(page) {
  await page.goto('/wind')
  await expect(page.getByRole('button', { name: /^Punta Pellaro,/ })).toBeVisible()
}

test('map: live, forecast, zoomed and offline', async ({ page, context }) => {
  await openMap(page)
  await saveScreenshot(page, 'wind-map')

  await page.getByTestId('time-slider').click({ position: { x: 150, y: 24 } })
  await saveScreenshot(page, 'wind-map-forecast')

  await page.getByTestId('time-slider').click({ position: { x: 4, y: 24 } })
  await page.evaluate(() =>
    window.services.location.setLocationResult({
      status: 'found',
      coordinate: { latitude: 38.23, longitude: 15.62 }
    })
  )
  await getButton(page, 'wind.map.locate').click()
  await saveScreenshot(page, 'wind-map-zoomed')

  await getButton(page, 'wind.map.showAll').click()
  await context.setOffline(true)
  await saveScreenshot(page, 'wind-map-offline')
})

test('spot list: live and by day', async ({ page }) => {
  await page.goto('/spots')
  await expect(page.getByRole('tab')).toHaveCount(4)
  await saveScreenshot(page, 'wind-list')

  await page.getByRole('tab').nth(2).click()
  await saveScreenshot(page, 'wind-list-forecast')
})

test('spot: live, a later day, history and offline', async ({ page, context }) => {
  await page.goto('/spots/punta-pellaro')
  await expect(page.getByTestId('forecast-scroll')).toBeVisible()
  await saveScreenshot(page, 'wind-spot')

  await page.getByRole('tab').nth(1).click()
  await page
    .getByText(translate('wind.history.title'))
    .evaluate((title) => title.scrollIntoView({ block: 'center' }))
  await saveScreenshot(page, 'wind-spot-history')

  await page.getByRole('switch').click()
  await context.setOffline(true)
  await saveScreenshot(page, 'wind-spot-offline')
})

test('spot: outdated reading and forecast', async ({ page }) => {
  const forecastPath = '/spots/scaletta-zanclea/forecast'
  const issuedAt = new Date(Date.now() - 26 * HOUR_MS).toISOString()
  await overrideResponse(page, forecastPath, { ...(await callApi('GET', forecastPath)), issuedAt })
  await page.goto('/spots/scaletta-zanclea')
  await expect(page.getByTestId('forecast-scroll')).toBeVisible()
  await saveScreenshot(page, 'wind-spot-outdated')
})

for (const [name, spotId] of [
  ['nearby-station', 'villa-san-giovanni'],
  ['no-station', 'bagnara-calabra']
]) {
  test(`spot: ${name}`, async ({ page }) => {
    await page.goto(`/spots/${spotId}`)
    await expect(page.getByTestId('forecast-scroll')).toBeVisible()
    await saveScreenshot(page, `wind-spot-${name}`)
  })
}

for (const [name, path, apiPath, state] of [
  ['map-loading', '/wind', '/spots', 'loading'],
  ['map-error', '/wind', '/spots', 'error'],
  ['map-empty', '/wind', '/spots', EMPTY_PAGE],
  ['spot-loading', '/spots/gallico', '/spots', 'loading'],
  ['spot-not-found', '/spots/gallico', '/spots', EMPTY_PAGE],
  ['list-loading', '/spots', '/spots', 'loading'],
  ['list-error', '/spots', '/spots', 'error'],
  ['list-empty', '/spots', '/spots', EMPTY_PAGE],
  ['spot-no-forecast', '/spots/gallico', '/spots/gallico/forecast', { issuedAt: null, items: [] }]
]) {
  test(`state: ${name}`, async ({ page }) => {
    await overrideResponse(page, apiPath, state)
    await page.goto(path)
    await expect(page.getByRole('button').first()).toBeVisible()
    await saveScreenshot(page, `wind-${name}`)
  })
}
