import tokens from '../../src/styles/tokens.json'
import { API_URL, callApi, expect, test } from '../support'

// Longer than one polling interval of the map.
const POLL_TIMEOUT_MS = 45_000

const getMarker = (page, name) => page.getByRole('button', { name: new RegExp(`^${name},`) })

function toRgbColor(hexColor) {
  const channels = hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16))
  return `rgb(${channels.join(', ')})`
}

/** Returns the pairs of markers whose rectangles intersect, by name. */
function findOverlappingMarkers(page) {
  return page.getByTestId(/^marker-pill-/).evaluateAll((pills) => {
    const markers = pills.map((pill) => pill.closest('[role=button]'))
    const intersects = (first, second) =>
      Math.min(first.right, second.right) - Math.max(first.left, second.left) > 0.5 &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > 0.5
    return markers.flatMap((marker, index) =>
      markers
        .slice(index + 1)
        .filter((other) =>
          intersects(marker.getBoundingClientRect(), other.getBoundingClientRect())
        )
        .map((other) => [marker.ariaLabel, other.ariaLabel])
    )
  })
}

test('check 6: a reading of 10 kn shows as 18.5 km/h', async ({ page }) => {
  await callApi('POST', '/stations/readings', {
    session: { token: 'scilla-station-key' },
    body: { readings: [{ time: new Date().toISOString(), speedKn: 10, dirDeg: 270 }] }
  })
  await page.goto('/preferences')
  await page.getByText('km/h', { exact: true }).click()
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:preferences')))
    .toContain('kmh')

  await page.goto('/spots/scilla')

  await expect(page.getByTestId('live-card')).toContainText('18.5 km/h')
})

test('check 12: a reading 2 hours old is grey and labelled outdated', async ({ page }) => {
  await page.goto('/wind')

  await expect(getMarker(page, 'Scaletta Zanclea')).toContainText('outdated')
  await expect(page.getByTestId('marker-pill-scaletta-zanclea')).toHaveCSS(
    'background-color',
    toRgbColor(tokens.windBands.outdated.fill)
  )
})

test('an upload appears on the map without a reload', async ({ page, request }) => {
  await page.goto('/wind')
  await expect(getMarker(page, 'Tremestieri')).toBeVisible()

  await request.get(`${API_URL}/weatherstation/updateweatherstation.php`, {
    params: {
      action: 'updateraw',
      ID: 'tremestieri-station',
      PASSWORD: 'tremestieri-station-key',
      dateutc: 'now',
      windspeedmph: 54.1,
      windgustmph: 69,
      winddir: 90
    }
  })

  await expect(getMarker(page, 'Tremestieri')).toHaveAccessibleName(
    'Tremestieri, 47 kn, from east, gusts 60 kn',
    { timeout: POLL_TIMEOUT_MS }
  )
})

for (const [width, height] of [
  [390, 844],
  [360, 740]
]) {
  test(`a ${width}×${height} map has a marker for every spot, and none overlaps`, async ({
    page
  }) => {
    const { items: spots } = await callApi('GET', '/spots')
    await page.setViewportSize({ width, height })

    await page.goto('/wind')

    await expect(page.getByTestId(/^marker-pill-/)).toHaveCount(spots.length)
    expect(await findOverlappingMarkers(page)).toEqual([])
  })
}

test('markers stay apart when the map is zoomed out', async ({ page }) => {
  await page.goto('/wind')
  await getMarker(page, 'Punta Pellaro').hover()

  await page.mouse.wheel(0, 500)

  await expect(page.getByRole('button', { name: /^Zoom in to/ }).first()).toBeVisible()
  expect(await findOverlappingMarkers(page)).toEqual([])
})

test('dragging the slider moves the map into the forecast', async ({ page }) => {
  await page.goto('/wind')
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuemax', /^[1-9]/)
  const thumb = await page.getByRole('slider').boundingBox()

  await page.getByRole('slider').hover()
  await page.mouse.down()
  await page.mouse.move(thumb.x + 150, thumb.y, { steps: 10 })
  await page.mouse.up()

  await expect(getMarker(page, 'Scaletta Zanclea')).toHaveAccessibleName(/forecast for/)
})

test("a spot chosen from a later day's ranking opens on that day", async ({ page }) => {
  await page.goto('/spots')
  const dayTab = page.getByRole('tab').last()
  await expect(page.getByRole('tab')).toHaveCount(4)
  await dayTab.click()
  const dayName = await dayTab.textContent()

  await page
    .getByRole('button', { name: /, forecast for / })
    .first()
    .click()

  await expect
    .poll(() => page.getByTestId('forecast-scroll').evaluate(({ scrollLeft }) => scrollLeft))
    .toBeGreaterThan(0)
  await expect(page.getByRole('tab', { selected: true })).toHaveText(dayName)
})

test('the home spot leads the News', async ({ page }) => {
  await page.goto('/spots/messina')

  await page.getByRole('switch', { name: 'Home spot' }).click()
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:preferences')))
    .toContain('messina')
  await page.goto('/')

  await expect(getMarker(page, 'Messina')).toContainText('gusts')
})
