import { test as baseTest, expect } from '@playwright/test'

const EXPECTED_CONSOLE_MESSAGES = [
  // Chromium logs every 4xx response and every request made offline.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-web reports these about code inside Paper and React Navigation.
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/
]

/** Playwright's `test`, failing on any console error or warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = []
    page.on('pageerror', (error) => problems.push(error.stack))
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type())
      const isExpected = EXPECTED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()))
      if (isProblem && !isExpected) problems.push(message.text())
    })
    await runTest(page)
    expect(problems).toEqual([])
  }
})

/** Starts the app in `page` signed in as `session`. Call it before the first `page.goto`. */
export async function installSession(page, session) {
  await page.addInitScript(({ token, user }) => {
    if (localStorage.getItem('persist:session')) return
    localStorage.setItem('fake-keychain', token)
    localStorage.setItem('persist:drafts', JSON.stringify({ ownerId: JSON.stringify(user.id) }))
    localStorage.setItem('persist:session', JSON.stringify({ user: JSON.stringify(user) }))
  }, session)
}
