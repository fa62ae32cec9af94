import { test } from '@playwright/test'
import path from 'node:path'

import { createTranslator } from '../../src/i18n/createTranslator'
import { API_URL, PROJECT_DIRECTORY } from './environment'
import { installSession } from './fixtures'
import { callApi } from './server'

const SETTLE_MS = 700

const getLanguage = () => test.info().project.use.locale.slice(0, 2)

/** Translates `key` into the language of the running screenshot variant. */
export const translate = (key, options) => createTranslator(getLanguage()).t(key, options)

/** Like `installSession`, after setting the member's language to that of the variant. */
export async function installLocalizedSession(page, session) {
  const user = await callApi('PATCH', '/me', { session, body: { language: getLanguage() } })
  await installSession(page, { ...session, user })
}

/** Writes screenshots/VARIANT/`name`.png once images and transitions have settled. */
export async function saveScreenshot(page, name) {
  const variant = test.info().project.name.replace('screenshots-', '')
  await page.waitForTimeout(SETTLE_MS)
  await page.evaluate(() => document.fonts.ready)
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, 'screenshots', variant, `${name}.png`)
  })
}

/** Forces a state on the screens that request `apiPath`: 'loading', 'error' or a JSON body. */
export async function overrideResponse(page, apiPath, state) {
  const headers = { 'Access-Control-Allow-Origin': '*' }
  await page.route(
    (url) => url.origin === API_URL && url.pathname === apiPath,
    (route) => {
      if (state === 'loading') return undefined
      if (state === 'error') return route.abort()
      return route.fulfill({ json: state, headers })
    }
  )
}
