import { screen, userEvent } from '@testing-library/react-native'

import { createErrorResponse, createPage, renderApp, TEST_MEMBER } from '../../../dev/testing'
import { createOwnAd } from '../../../dev/testing/ads'

const EXPIRED = { status: 'hidden', hiddenReason: 'expired', isRenewable: true }

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }))

/** Renders My Ads against a server that applies changes to its one ad. */
function renderMyAds(overrides) {
  let ad = createOwnAd(overrides)
  const routes = {
    'GET /me/ads': () => createPage(ad ? [ad] : []),
    'PATCH /ads/kite': ({ body }) => (ad = { ...ad, ...body }),
    'POST /ads/kite/renew': () => (ad = createOwnAd()),
    'DELETE /ads/kite': () => (ad = null)
  }
  return renderApp({ path: 'my-ads', user: TEST_MEMBER, routes })
}

it.each([
  ['Publish', { status: 'draft', publishedAt: null, expiresAt: null }, 'Active'],
  ['Mark as sold', { status: 'active' }, 'Sold'],
  ['Put back on sale', { status: 'sold' }, 'Active'],
  ['Renew', EXPIRED, 'Active']
])('shows the new status after %s', async (actionLabel, overrides, expectedLabel) => {
  await renderMyAds(overrides)

  await pressButton(actionLabel)

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen()
})

it('undoes marking an ad as sold', async () => {
  await renderMyAds()
  await pressButton('Mark as sold')
  await screen.findByText('Sold')

  await pressButton('Undo')

  expect(await screen.findByText('Active')).toBeOnTheScreen()
})

it.each([
  ['expired', /expired on 6 March/],
  ['reported', /Several members reported it/],
  ['removed', /A moderator removed it/]
])('explains the hidden reason %s', async (hiddenReason, expectedText) => {
  await renderMyAds({ status: 'hidden', hiddenReason })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it('deletes an ad after confirmation', async () => {
  await renderMyAds()

  await pressButton('More actions')
  await userEvent.press(screen.getByRole('menuitem', { name: /Delete/ }))
  await userEvent.press(screen.getByTestId('confirm-button'))

  expect(await screen.findByText('You have no ads')).toBeOnTheScreen()
})

it('shows the error of a failed action', async () => {
  const server = await renderMyAds(EXPIRED)
  server.routes['POST /ads/kite/renew'] = createErrorResponse(409, 'ad_not_renewable')

  await pressButton('Renew')

  expect(await screen.findByText("This ad can't be renewed right now.")).toBeOnTheScreen()
})

it('asks a visitor to sign in', async () => {
  await renderApp({ path: 'my-ads' })

  expect(screen.getByText('Sign in to sell your gear')).toBeOnTheScreen()
})
