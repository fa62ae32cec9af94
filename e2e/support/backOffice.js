import { expect } from '@playwright/test'
import path from 'node:path'

import { API_URL, PROJECT_DIRECTORY } from './environment'
import { callApi, createMember, SIGN_IN_CODE } from './server'

export const BACK_OFFICE_URL = `${API_URL}/admin`
export const SAMPLE_IMAGE_PATH = path.join(
  PROJECT_DIRECTORY,
  'dev/server/seed/assets/market/session-kitesurf.webp'
)

export async function requestStaffCode(page) {
  await page.goto(`${BACK_OFFICE_URL}/`)
  await page.getByLabel('E-mail address').fill('editor@refolo.test')
  await page.getByRole('button', { name: 'Send code' }).click()
}

export async function submitStaffCode(page, code) {
  await page.getByLabel('Code').fill(code)
  await page.getByRole('button', { name: 'Sign in' }).click()
}

export async function signInAsEditor(page) {
  await requestStaffCode(page)
  await submitStaffCode(page, SIGN_IN_CODE)
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible()
}

/** Returns a new crew post that the reports of three new members have hidden. */
export async function createHiddenCrewPost(title) {
  const date = `${new Date().getFullYear() + 1}-01-15`
  const post = await callApi('POST', '/crew-posts', {
    session: await createMember('Nino B.'),
    body: {
      type: 'seeking-crew',
      title,
      description: 'One free place on a 36-footer. Costs are shared.',
      fromDate: date,
      toDate: date,
      port: 'Messina',
      places: 1
    }
  })
  for (const reporterName of ['Anna M.', 'Piero C.', 'Lucia F.']) {
    await callApi('POST', '/reports', {
      session: await createMember(reporterName),
      body: { targetType: 'crew', targetId: post.id, reason: 'spam' }
    })
  }
  return post
}
