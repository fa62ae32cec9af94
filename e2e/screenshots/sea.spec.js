import { callApi, expect, overrideResponse, saveScreenshot, test, translate } from '../support'

const HOUR_MS = 3_600_000
const PORT_PATHS = ['tides', 'current', 'weather'].map((name) => `/ports/messina/${name}`)

const addHours = (hourCount) => new Date(Date.now() + hourCount * HOUR_MS).toISOString()

async function openPort(page, portName = 'Messina') {
  await page.goto('/sea')
  await page.getByRole('radio', { name: portName }).click()
}

async function scrollToWeekButton(page) {
  const button = page.getByRole('button', { name: translate('sea.week.open') })
  await expect(page.getByRole('img', { name: translate('sea.tides.chartLabel') })).toBeAttached()
  await button.scrollIntoViewIfNeeded()
  return button
}

test('sea', async ({ page, context }) => {
  await openPort(page)
  await saveScreenshot(page, 'sea')
  const weekButton = await scrollToWeekButton(page)
  await saveScreenshot(page, 'sea-tides')
  await context.setOffline(true)
  await weekButton.click()
  await saveScreenshot(page, 'sea-week-offline')
})

test('sea without warnings', async ({ page }) => {
  await openPort(page, 'Scilla')
  await saveScreenshot(page, 'sea-no-warnings')
})

test('sea with several warnings', async ({ page }) => {
  const { items, ...list } = await callApi('GET', '/warnings')
  const warning = items.find(({ id }) => id === 'simulated-strong-wind')
  const warnings = [
    { ...warning, id: 'active', level: 'red' },
    { ...warning, id: 'upcoming', level: 'orange', validFrom: addHours(20), validTo: addHours(60) }
  ]
  await overrideResponse(page, '/warnings', { ...list, items: warnings })
  await openPort(page)
  await page.getByRole('button', { name: translate('sea.warning.levels.red') }).click()
  await saveScreenshot(page, 'sea-warnings')
})

test('sea with wind against current and outdated data', async ({ page }) => {
  const { items: spots } = await callApi('GET', '/spots')
  const weather = await callApi('GET', '/ports/messina/weather')
  const current = await callApi('GET', '/ports/messina/current')
  const latestReading = { time: addHours(0), speedKn: 19, gustKn: 25, dirDeg: 20 }
  const currentItems = current.items.map((item, index) => ({
    ...item,
    speedKn: 2 + Math.sin(index / 2),
    dirDeg: 30
  }))
  await overrideResponse(page, '/spots', {
    items: spots.map((spot) => ({ ...spot, latestReading }))
  })
  await overrideResponse(page, '/ports/messina/current', { ...current, items: currentItems })
  await overrideResponse(page, '/ports/messina/weather', { ...weather, issuedAt: addHours(-9) })
  await overrideResponse(page, '/warnings', { items: [], updatedAt: addHours(-72) })
  await openPort(page)
  await saveScreenshot(page, 'sea-steep-outdated')
})

const STATE_BY_NAME = {
  loading: 'loading',
  error: 'error',
  empty: { items: [], updatedAt: null, issuedAt: null }
}

for (const [name, state] of Object.entries(STATE_BY_NAME)) {
  test(`sea blocks: ${name}`, async ({ page }) => {
    for (const path of ['/warnings', ...PORT_PATHS]) await overrideResponse(page, path, state)
    await openPort(page)
    await saveScreenshot(page, `sea-blocks-${name}`)
    await page.goto('/ports/messina/week')
    await saveScreenshot(page, `sea-week-${name}`)
  })

  test(`sea ports: ${name}`, async ({ page }) => {
    await overrideResponse(page, '/spots', state)
    await page.goto('/sea')
    await saveScreenshot(page, `sea-ports-${name}`)
  })
}
