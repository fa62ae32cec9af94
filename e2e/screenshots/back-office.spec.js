import path from 'node:path'

import { callApi, createMember, expect, PROJECT_DIRECTORY, test } from '../support'
import {
  BACK_OFFICE_URL,
  createHiddenCrewPost,
  requestStaffCode,
  SAMPLE_IMAGE_PATH,
  signInAsEditor,
  submitStaffCode
} from '../support/backOffice'

const VIEWPORT_BY_DEVICE = {
  laptop: { width: 1280, height: 800 },
  phone: { width: 360, height: 740 }
}
const MAX_PAGE_HEIGHT = 1800
const PATH_BY_PAGE_NAME = {
  dashboard: '/',
  articles: '/articles/',
  'articles-no-results': '/articles/?search=zzz',
  'article-new': '/articles/new/',
  'article-edit': '/articles/edit/?id=winter-series-opener',
  'article-delete': '/articles/delete/?id=winter-series-opener',
  videos: '/videos/',
  'video-new': '/videos/new/',
  'video-edit': '/videos/edit/?id=winter-series',
  editions: '/editions/',
  'edition-new': '/editions/new/',
  'edition-edit': '/editions/edit/?id=vento-in-poppa',
  events: '/events/',
  'event-edit': '/events/edit/?id=pellaro-big-air-open',
  spots: '/spots/',
  'spot-new': '/spots/new/',
  'port-edit': '/spots/edit/?id=messina',
  'port-delete': '/spots/delete/?id=messina',
  stations: '/stations/',
  station: '/stations/details/?id=dev-station',
  'station-revoke': '/stations/revoke/?id=dev-station',
  warnings: '/warnings/',
  'warning-new': '/warnings/new/',
  imports: '/imports/',
  members: '/members/',
  member: '/members/details/?id=member2',
  'member-suspend': '/members/suspend/?id=member2'
}

/** Saves the page at both widths, in a window as tall as the page, and checks that it fits. */
async function capturePage(page, name) {
  for (const [device, viewport] of Object.entries(VIEWPORT_BY_DEVICE)) {
    await page.setViewportSize(viewport)
    const { scrollHeight, scrollWidth } = await page.evaluate(() => ({
      scrollHeight: document.documentElement.scrollHeight,
      scrollWidth: document.documentElement.scrollWidth
    }))
    expect.soft(scrollWidth, `width of ${name} on a ${device}`).toBe(viewport.width)
    await page.setViewportSize({ ...viewport, height: Math.min(scrollHeight, MAX_PAGE_HEIGHT) })
    await page.waitForLoadState('networkidle')
    const fileName = `${name}-${device}.png`
    await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, 'screenshots/back-office', fileName)
    })
  }
}

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click()

test.use({ deviceScaleFactor: 1 })
test.beforeEach(() => {
  test.skip(test.info().project.name !== 'screenshots-light', 'It sets its own widths.')
})

test('sign-in and errors', async ({ page }) => {
  await page.goto(`${BACK_OFFICE_URL}/unknown`)
  await capturePage(page, 'not-found')
  await page.goto(`${BACK_OFFICE_URL}/`)
  await capturePage(page, 'sign-in')
  await requestStaffCode(page)
  await submitStaffCode(page, '000000')
  await expect(page.getByText('That code is wrong')).toBeVisible()
  await capturePage(page, 'sign-in-code')
})

test.describe('signed in', () => {
  test.beforeEach(({ page }) => signInAsEditor(page))

  test('lists, forms and confirmations', async ({ page }) => {
    for (const [name, pagePath] of Object.entries(PATH_BY_PAGE_NAME)) {
      const response = await page.goto(BACK_OFFICE_URL + pagePath)
      expect.soft(response.status(), pagePath).toBe(200)
      await capturePage(page, name)
    }
  })

  test('menu and dark colours', async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'dark' })
    await capturePage(page, 'dashboard-dark')
    await page.emulateMedia({ colorScheme: 'light' })
    await clickButton(page, 'Menu')
    await capturePage(page, 'menu')
  })

  test('article preview and a refused save', async ({ page }) => {
    await page.goto(`${BACK_OFFICE_URL}/articles/new/`)
    await page.getByLabel('Title').fill('Why Punta Pellaro blows')
    await page
      .getByLabel('Text', { exact: true })
      .fill('By ten the flags still hang **limp**.\n\n## A funnel\n\n> Forty kites are up.')
    await page.getByLabel('Cover image').setInputFiles(SAMPLE_IMAGE_PATH)
    await clickButton(page, 'Preview')
    await page.getByLabel('Scheduled').check()
    await page.getByLabel('Publish on').fill('2090-03-26T02:30')
    await clickButton(page, 'Save')
    await expect(page.getByText('the clocks go forward')).toBeVisible()
    await capturePage(page, 'article-preview-refused')
  })

  test('station key', async ({ page }) => {
    await page.goto(`${BACK_OFFICE_URL}/stations/new/`)
    await page.getByLabel('Where is the station?').selectOption('Bagnara Calabra')
    await capturePage(page, 'station-new')
    await clickButton(page, 'Create key')
    await expect(page.getByText('The key is shown only now.')).toBeVisible()
    await capturePage(page, 'station-key')
  })

  test('refused data file', async ({ page }) => {
    await page.goto(`${BACK_OFFICE_URL}/imports/new/`)
    await page.getByLabel('Data file').setInputFiles({
      name: 'tides-messina.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from('Date,Time,Type,Height\n2027-07-01,06:10,H,21\n')
    })
    await clickButton(page, 'Import')
    await expect(page.getByRole('alert')).toContainText('The file was refused')
    await capturePage(page, 'import-refused')
  })

  test('moderation', async ({ page }) => {
    const post = await createHiddenCrewPost('Cheap crossing to the Aeolians')
    await callApi('POST', '/reports', {
      session: await createMember('Rosa V.'),
      body: { targetType: 'ad', targetId: 'ad-kite', reason: 'fraud', note: 'These are my photos.' }
    })
    await page.goto(`${BACK_OFFICE_URL}/moderation/`)
    await capturePage(page, 'reports')
    const card = page.getByRole('article', { name: post.title })
    await clickButton(card, 'Remove')
    await expect(page.getByText('was removed.')).toBeVisible()
    await page.goto(`${BACK_OFFICE_URL}/history/`)
    await capturePage(page, 'history')
    await page.getByText(post.title).click()
    await expect(card.getByRole('button', { name: 'Restore' })).toBeVisible()
    await capturePage(page, 'reported-item')
  })
})
