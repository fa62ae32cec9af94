import {
  callApi,
  getSession,
  installLocalizedSession,
  overrideResponse,
  saveScreenshot,
  test,
  translate
} from '../support'

const EMPTY_PAGE = { items: [], nextCursor: null }

const clickButton = (page, key) => page.getByRole('button', { name: translate(key) }).click()

async function signIn(page) {
  const session = await getSession('member1@refolo.test')
  await installLocalizedSession(page, session)
  return session
}

async function openBoard(page) {
  await page.goto('/community')
  await page.getByRole('tab', { name: translate('community.crew') }).click()
}

test('board', async ({ page, context }) => {
  await openBoard(page)
  await page.getByText('Marco T.').waitFor()
  await saveScreenshot(page, 'crew-board')
  await context.setOffline(true)
  await saveScreenshot(page, 'crew-board-offline')
})

for (const [name, state] of Object.entries({
  loading: 'loading',
  error: 'error',
  empty: EMPTY_PAGE
})) {
  test(`board ${name}`, async ({ page }) => {
    await overrideResponse(page, '/crew-posts', state)
    await openBoard(page)
    await saveScreenshot(page, `crew-board-${name}`)
  })
}

test('posts', async ({ page }) => {
  await signIn(page)
  const postIdByName = {
    'crew-post': 'winter-series-crew',
    'crew-post-own': 'strait-night-race',
    'crew-post-ended': 'autumn-cup-crew'
  }
  for (const [name, postId] of Object.entries(postIdByName)) {
    await page.goto(`/crew-posts/${postId}`)
    await page.getByText(translate('crew.fields.port')).waitFor()
    await saveScreenshot(page, name)
  }
  await overrideResponse(page, '/crew-posts/pending', 'loading')
  await page.goto('/crew-posts/pending')
  await saveScreenshot(page, 'crew-post-loading')
})

test('editor', async ({ page }) => {
  await signIn(page)
  await page.goto('/crew-post-editor')
  await page.getByRole('radio', { name: 'Messina' }).waitFor()
  await saveScreenshot(page, 'crew-editor')
  await clickButton(page, 'listings.publish')
  await saveScreenshot(page, 'crew-editor-invalid')
  await page.goto('/crew-post-editor?postId=strait-night-race')
  await page.getByText(translate('crew.editor.descriptionHints.seeking-crew')).click()
  await saveScreenshot(page, 'crew-editor-edit')
  await clickButton(page, 'crew.editor.morePlaces')
  await page.getByRole('button', { name: translate('common.close'), exact: true }).click()
  await saveScreenshot(page, 'crew-editor-leave')
  await page.reload()
  await page.getByText(translate('listings.restored')).waitFor()
  await saveScreenshot(page, 'crew-editor-restored')
})

test('own posts', async ({ page }) => {
  const { items } = await callApi('GET', '/me/crew-posts', { session: await signIn(page) })
  const hiddenPost = { ...items[0], id: 'hidden', status: 'hidden', hiddenReason: 'reported' }
  await overrideResponse(page, '/me/crew-posts', { ...EMPTY_PAGE, items: [...items, hiddenPost] })
  await page.goto('/my-crew-posts')
  await page.getByText(items[1].title).waitFor()
  await saveScreenshot(page, 'crew-mine')
})

test('own posts signed out', async ({ page }) => {
  await page.goto('/my-crew-posts')
  await page.getByText(translate('crew.mine.signedOutMessage')).waitFor()
  await saveScreenshot(page, 'crew-mine-signed-out')
  await page.goto('/crew-post-editor')
  await page.getByText(translate('listings.signedOutMessage')).waitFor()
  await saveScreenshot(page, 'crew-editor-signed-out')
})
