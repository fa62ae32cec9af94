import {
  callApi,
  createMember,
  getSession,
  installLocalizedSession,
  overrideResponse,
  saveScreenshot,
  test,
  translate
} from '../support'

const getInput = (page) => page.getByLabel(translate('messages.inputLabel'), { exact: true })

async function signIn(page) {
  const session = await getSession('member1@refolo.test')
  await installLocalizedSession(page, session)
  // The seeded messages stay unread for the other variants.
  await overrideResponse(page, '/threads/winter-series/read', {})
  return session
}

test('thread list', async ({ page }) => {
  await signIn(page)
  await page.goto('/threads')
  await page.getByText('Marco T.').last().waitFor()
  await saveScreenshot(page, 'threads')
})

for (const [name, state] of Object.entries({
  loading: 'loading',
  error: 'error',
  empty: { items: [], nextCursor: null }
})) {
  test(`thread list ${name}`, async ({ page }) => {
    await signIn(page)
    await overrideResponse(page, '/threads', state)
    await page.goto('/threads')
    await page.getByRole('heading', { name: translate('messages.title'), exact: true }).waitFor()
    await saveScreenshot(page, `threads-${name}`)
  })
}

test('conversation', async ({ page, context }) => {
  await signIn(page)
  await page.goto('/threads/winter-series')
  await getInput(page).fill('Great, see you there!')
  await saveScreenshot(page, 'conversation')
  await page.getByRole('button', { name: translate('common.moreActions') }).click()
  await saveScreenshot(page, 'conversation-menu')
  await page.getByRole('button', { name: translate('common.close') }).click()
  await context.setOffline(true)
  await saveScreenshot(page, 'conversation-offline')
})

test('unsent messages', async ({ page }) => {
  const { user } = await signIn(page)
  const messageOutbox = [
    { idempotencyKey: '1', text: 'Does the trolley come with it?', errorCode: 'timeout' },
    { idempotencyKey: '2', text: 'And the cover?', errorCode: null }
  ].map((entry) => ({ ...entry, threadId: 'dinghy-enquiry' }))
  const drafts = { ownerId: `"${user.id}"`, valuesByKey: JSON.stringify({ messageOutbox }) }
  await page.addInitScript(
    (text) => localStorage.setItem('persist:drafts', text),
    JSON.stringify(drafts)
  )
  await page.routeWebSocket(/socket\.io/, () => {})
  await page.goto('/threads/dinghy-enquiry')
  await page.getByText('And the cover?').waitFor()
  await saveScreenshot(page, 'conversation-unsent')
  await page.getByText(translate('messages.failed')).click()
  await saveScreenshot(page, 'conversation-retry')
})

test('new and blocked conversation', async ({ page }) => {
  const session = await createMember()
  const body = { subjectType: 'ad', subjectId: 'ad-kite' }
  const thread = await callApi('POST', '/threads', { session, body })
  await installLocalizedSession(page, session)
  await page.goto(`/threads/${thread.id}`)
  await page.getByText(translate('messages.startTitle')).waitFor()
  await saveScreenshot(page, 'conversation-new')
  await overrideResponse(page, `/threads/${thread.id}`, { ...thread, canSend: false })
  await page.reload()
  await page.getByText(translate('errors.blocked')).waitFor()
  await saveScreenshot(page, 'conversation-blocked')
})
