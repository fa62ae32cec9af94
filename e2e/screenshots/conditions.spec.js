import {
  getSession,
  installLocalizedSession,
  overrideResponse,
  saveScreenshot,
  test,
  translate
} from '../support'
import { addPhotos } from '../support/market'

const SPOT_PATH = '/spots/punta-pellaro'
const LIST_STATES = { loading: 'loading', error: 'error', empty: { items: [], nextCursor: null } }

const signIn = async (page) =>
  installLocalizedSession(page, await getSession('member1@refolo.test'))

async function openList(page) {
  await Promise.all([page.waitForResponse(/punta-pellaro\/forecast/), page.goto(SPOT_PATH)])
  await page
    .getByText(translate('conditions.listTitle'))
    .evaluate((title) => title.scrollIntoView())
}

test('list', async ({ page }) => {
  await openList(page)
  await saveScreenshot(page, 'conditions')
  await page.getByLabel(translate('conditions.moreActions', { name: 'Marco T.' })).click()
  await saveScreenshot(page, 'conditions-menu')
})

for (const [stateName, state] of Object.entries(LIST_STATES)) {
  test(`list ${stateName}`, async ({ page }) => {
    await overrideResponse(page, `${SPOT_PATH}/reports`, state)
    await openList(page)
    await saveScreenshot(page, `conditions-${stateName}`)
  })
}

test('form', async ({ page }) => {
  await signIn(page)
  await page.goto(`${SPOT_PATH}/report`)
  await page.getByRole('button', { name: translate('conditions.send') }).click()
  await saveScreenshot(page, 'report-conditions-invalid')
  await page.getByRole('radio', { name: translate('conditions.seaStates.choppy') }).click()
  await saveScreenshot(page, 'report-conditions')
  await addPhotos(page, ['session-kitesurf'], 1)
  await page.getByText(translate('conditions.photoHint')).scrollIntoViewIfNeeded()
  await saveScreenshot(page, 'report-conditions-photo')
})

test('form during the cooldown', async ({ page }) => {
  await signIn(page)
  await overrideResponse(page, `${SPOT_PATH}/report-cooldown`, { remainingSeconds: 720 })
  await page.goto(`${SPOT_PATH}/report`)
  await page.getByText(/12 min/).waitFor()
  await saveScreenshot(page, 'report-conditions-cooldown')
})
