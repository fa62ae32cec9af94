import { expect, test } from '../support'
import {
  BACK_OFFICE_URL,
  createHiddenCrewPost,
  SAMPLE_IMAGE_PATH,
  signInAsEditor
} from '../support/backOffice'

const getTitleField = (page) => page.getByLabel('Title')
const getTextField = (page) => page.getByLabel('Text', { exact: true })
const save = (page) => page.getByRole('button', { name: 'Save' }).click()

async function startArticle(page, title) {
  await page.goto(`${BACK_OFFICE_URL}/articles/new/`)
  await getTitleField(page).fill(title)
  await getTextField(page).fill('The scirocco arrived at noon.')
}

/** Uploads the sample image into the text and returns its URL. */
async function insertImage(page, description) {
  const fileChooserPromise = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Insert image' }).click()
  await (await fileChooserPromise).setFiles(SAMPLE_IMAGE_PATH)
  await expect(getTextField(page)).toHaveValue(/!\[Describe the image\]/)
  await page.keyboard.type(description)
  return (await getTextField(page).inputValue()).match(/\((http.+)\)/)[1]
}

test.beforeEach(({ page }) => signInAsEditor(page))

test('an article published with images appears in the app', async ({ page }) => {
  await startArticle(page, 'Kites over the lighthouse')
  const imageUrl = await insertImage(page, 'A kite at sunset')
  await page.getByLabel('Cover image').setInputFiles(SAMPLE_IMAGE_PATH)
  await page.getByLabel('Published').check()
  await save(page)
  await expect(page.getByText('“Kites over the lighthouse” was saved.')).toBeVisible()

  await page.goto('/')
  await page.getByText('Kites over the lighthouse').click()

  const image = page.locator(`img[src="${imageUrl}"]`)
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0)
})

test('a restored crew post appears in the app again', async ({ page }) => {
  const post = await createHiddenCrewPost('Bow wanted for the spring series')
  await page.getByRole('button', { name: 'Menu' }).click()
  await page.getByRole('navigation').getByRole('link', { name: 'Reports' }).click()
  const card = page.getByRole('article', { name: post.title })
  await expect(card.getByText('Hidden until you decide')).toBeVisible()

  await card.getByRole('button', { name: 'Restore' }).click()
  await expect(page.getByText(`“${post.title}” was restored.`)).toBeVisible()

  await page.goto(`/crew-posts/${post.id}`)
  await expect(page.getByText(post.title)).toBeVisible()
})

test('the preview shows what the formatting buttons wrote', async ({ page }) => {
  await startArticle(page, 'Formatting')
  await page.getByRole('button', { name: 'Heading' }).click()
  await page.keyboard.type('Rounding the cape')

  await page.getByRole('button', { name: 'Preview' }).click()

  await expect(page.getByRole('heading', { name: 'Rounding the cape' })).toBeVisible()
})

test('a refused save keeps the chosen file', async ({ page }) => {
  await startArticle(page, 'Scheduled too early')
  await page.getByLabel('Cover image').setInputFiles(SAMPLE_IMAGE_PATH)
  await page.getByLabel('Scheduled').check()
  await page.getByLabel('Publish on').fill('2020-01-01T09:00')

  await save(page)

  await expect(page.getByText('Choose a date and a time in the future.')).toBeVisible()
  await expect(page.getByLabel('Cover image')).toHaveValue(/session-kitesurf/)
})

test('a half-typed schedule does not block a draft', async ({ page }) => {
  await startArticle(page, 'Not scheduled after all')
  await page.getByLabel('Scheduled').check()
  await page.getByLabel('Publish on').pressSequentially('03')
  await page.getByLabel('Draft').check()

  await save(page)

  await expect(page.getByText('“Not scheduled after all” was saved.')).toBeVisible()
})

test('a save without a connection can be repeated', async ({ page, context }) => {
  await startArticle(page, 'Written on the ferry')
  await context.setOffline(true)
  await save(page)
  await expect(page.getByRole('alert')).toContainText('The server can’t be reached.')
  await context.setOffline(false)

  await save(page)

  await expect(page.getByText('“Written on the ferry” was saved.')).toBeVisible()
})

test('a save after the session ended succeeds once signed in again', async ({ page, context }) => {
  await startArticle(page, 'Left open overnight')
  await context.clearCookies()
  await save(page)
  await expect(page.getByRole('alert')).toContainText('Sign in again in a new tab')
  await signInAsEditor(await context.newPage())

  await save(page)

  await expect(page.getByText('“Left open overnight” was saved.')).toBeVisible()
})

test('a save over another editor’s changes needs a second click', async ({ page, context }) => {
  await startArticle(page, 'Opened twice')
  await save(page)
  await page.getByRole('link', { name: 'Opened twice' }).click()
  await getTitleField(page).fill('Saved second')
  const otherPage = await context.newPage()
  await otherPage.goto(page.url())
  await getTitleField(otherPage).fill('Saved first')
  await save(otherPage)
  await expect(otherPage.getByText('“Saved first” was saved.')).toBeVisible()

  await save(page)
  await expect(page.getByRole('alert')).toContainText('Someone else saved this article')
  await expect(page.getByRole('link', { name: 'Open the saved version' })).toBeVisible()
  await save(page)

  await expect(page.getByText('“Saved second” was saved.')).toBeVisible()
})

test('leaving a form with unsaved changes asks first', async ({ page }) => {
  await startArticle(page, 'Half written')
  const dialogTypes = []
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type())
    return dialog.dismiss()
  })

  await page.getByRole('link', { name: 'Cancel' }).click({ noWaitAfter: true })

  await expect.poll(() => dialogTypes).toEqual(['beforeunload'])
})
