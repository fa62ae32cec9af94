import path from 'node:path'

import { PROJECT_DIRECTORY } from './environment'
import { translate } from './screenshots'
import { callApi } from './server'

const PHOTO_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/server/seed/assets/market')

export function createAd(session, overrides) {
  const body = {
    title: 'Freeride kite',
    category: 'kite',
    condition: 'used',
    priceCents: 15000,
    town: 'Scilla',
    ...overrides
  }
  return callApi('POST', '/ads', { session, body })
}

/** Adds the sample photos `photoNames` through the photo field of the open form. */
export async function addPhotos(page, photoNames, maxCount = 6) {
  await page.getByRole('button', { name: translate('photos.add', { count: maxCount }) }).click()
  const fileChooserPromise = page.waitForEvent('filechooser')
  await page.getByRole('menuitem', { name: translate('photos.chooseFromLibrary') }).click()
  const fileChooser = await fileChooserPromise
  await fileChooser.setFiles(photoNames.map((name) => path.join(PHOTO_DIRECTORY, `${name}.webp`)))
}

export async function fillAdForm(page, { title, price }) {
  const getField = (name) => page.getByRole('textbox', { name: translate(`market.fields.${name}`) })
  await getField('title').fill(title)
  await page.getByRole('button', { name: translate('market.fields.category') }).click()
  await page.getByRole('menuitem', { name: translate('market.categories.kite') }).click()
  await getField('price').fill(price)
  await getField('town').fill('Scilla')
}
