import {
  callApi,
  createMember,
  expect,
  installSession,
  readSendLog,
  runFlask,
  test
} from '../support'

const SPOT = { id: 'gallico', name: 'Gallico', stationKey: 'gallico-station-key' }
const MINUTE_MS = 60_000

const listAlerts = async (session) => (await callApi('GET', '/me/alerts', { session })).items
const createAlert = (session) =>
  callApi('POST', '/me/alerts', { session, body: { spotId: SPOT.id, minKn: 60 } })

function uploadWesterlyReading(time = new Date()) {
  return callApi('POST', '/stations/readings', {
    session: { token: SPOT.stationKey },
    body: { readings: [{ time: time.toISOString(), speedKn: 18, gustKn: 24, dirDeg: 270 }] }
  })
}

async function signInNewMember(page) {
  const session = await createMember()
  await installSession(page, session)
  return session
}

test('check 4: an 11th alert shows the limit message and is not saved', async ({ page }) => {
  const session = await signInNewMember(page)
  await Promise.all(Array.from({ length: 10 }, () => createAlert(session)))
  await page.goto('/alerts')

  await page.getByRole('button', { name: 'New alert' }).click()

  await expect(page.getByText("You've reached the limit of 10 alerts.")).toBeVisible()
  expect(await listAlerts(session)).toHaveLength(10)
})

test('the server refuses an 11th alert when the 10th came from another phone', async ({ page }) => {
  const session = await signInNewMember(page)
  await Promise.all(Array.from({ length: 9 }, () => createAlert(session)))
  const alertsResponse = page.waitForResponse('**/me/alerts')
  await page.goto(`/alerts/edit?spotId=${SPOT.id}`)
  await alertsResponse
  await createAlert(session)

  await page.getByRole('button', { name: 'Save alert' }).click()

  await expect(page.getByText("You've reached the limit of 10 alerts.")).toBeVisible()
  expect(await listAlerts(session)).toHaveLength(10)
})

test('check 5: a matching reading sends one push, and the next sends none', async ({ page }) => {
  await signInNewMember(page)
  await page.goto('/alerts')
  await page.getByRole('button', { name: 'New alert' }).click()
  await page.getByRole('button', { name: /^Spot/ }).click()
  await page.getByRole('menuitem', { name: SPOT.name }).click()
  await page.getByRole('checkbox', { name: 'West', exact: true }).click()
  await page.getByRole('button', { name: 'Save alert' }).click()
  await expect(page.getByRole('button', { name: /15 kn or more W Every day/ })).toBeVisible()
  const token = await page.evaluate(() => window.services.push.register())
  const listPushes = () => readSendLog('push').filter((entry) => entry.token === token)

  await uploadWesterlyReading()
  await runFlask('run-job', 'alerts.check_alerts')

  expect(listPushes()).toEqual([
    {
      token,
      title: `Wind at ${SPOT.name}`,
      body: expect.stringMatching(/^18 kn from W/),
      url: `refolo://spots/${SPOT.id}`
    }
  ])

  await uploadWesterlyReading()
  await runFlask(
    'run-job',
    'alerts.check_alerts',
    '--at',
    new Date(Date.now() + 30 * MINUTE_MS).toISOString()
  )

  expect(listPushes()).toHaveLength(1)
})

test('a tapped notification opens its spot', async ({ page }) => {
  await signInNewMember(page)
  await page.goto('/alerts')
  await expect(page.getByText('No alerts yet')).toBeVisible()

  await page.evaluate(
    (url) => window.services.push.triggerMessage({ url }),
    `refolo://spots/${SPOT.id}`
  )

  await expect(page.getByRole('heading', { name: SPOT.name })).toBeVisible()
})

test('a member who opts in gets the alert by e-mail', async ({ page }) => {
  const session = await signInNewMember(page)
  await callApi('POST', '/me/alerts', { session, body: { spotId: SPOT.id, minKn: 15 } })
  await page.goto('/alerts')
  await page.getByRole('switch', { name: 'Send alerts by e-mail' }).click()
  await expect
    .poll(async () => (await callApi('GET', '/me', { session })).emailAlertsEnabled)
    .toBe(true)

  await uploadWesterlyReading()
  await runFlask('run-job', 'alerts.check_alerts')

  expect(readSendLog('mail')).toContainEqual(
    expect.objectContaining({ to: [session.user.email], subject: `Wind at ${SPOT.name}` })
  )
})

test('dragging the upper thumb sets a maximum speed', async ({ page }) => {
  const session = await signInNewMember(page)
  await page.goto(`/alerts/edit?spotId=${SPOT.id}`)
  await page.getByRole('slider', { name: 'Maximum speed' }).hover()
  const track = await page.getByTestId('speed-range').boundingBox()

  await page.mouse.down()
  await page.mouse.move(track.x + track.width / 2, track.y + track.height / 2, { steps: 8 })
  await page.mouse.up()
  await expect(page.getByText('15 – 33 kn')).toBeVisible()
  await page.getByRole('button', { name: 'Save alert' }).click()

  await expect.poll(() => listAlerts(session)).toMatchObject([{ minKn: 15, maxKn: 33 }])
})
