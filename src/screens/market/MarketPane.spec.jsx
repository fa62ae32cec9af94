import { screen, userEvent } from '@testing-library/react-native'

import {
  advanceTime,
  createErrorResponse,
  createPage,
  renderApp,
  setOnline,
  TEST_MEMBER
} from '../../../dev/testing'
import { createAd } from '../../../dev/testing/ads'

const getButton = (name) => screen.getByRole('button', { name })
const getListParams = (server) =>
  server.requests.findLast(({ route }) => route === 'GET /ads').params

const renderMarket = (ads, options) =>
  renderApp({ path: 'community', routes: { 'GET /ads': createPage(ads) }, ...options })

it('shows the price, title, condition and town of an ad', async () => {
  await renderMarket([createAd()])

  expect(getButton(/Freeride kite/)).toHaveTextContent(/€620Freeride kiteUsed · Scilla$/)
})

it('shows a price of zero as free', async () => {
  await renderMarket([createAd({ priceCents: 0 })])

  expect(screen.getByText('Free')).toBeOnTheScreen()
})

it('invites the first ad when the market is empty', async () => {
  await renderMarket([])

  expect(screen.getByText('No ads yet — post the first one')).toBeOnTheScreen()
})

it('searches within the chosen category', async () => {
  const server = await renderMarket([])

  await userEvent.press(screen.getByRole('radio', { name: 'Windsurf' }))
  await userEvent.type(screen.getByLabelText('Search gear'), 'boom')
  await advanceTime(400)

  expect(getListParams(server)).toEqual({ q: 'boom', category: 'windsurf' })
  expect(await screen.findByText('Nothing found for “boom”')).toBeOnTheScreen()
})

it('opens a listed ad before the server answers', async () => {
  const server = await renderMarket([createAd()])
  server.routes['GET /ads/kite'] = () => new Promise(() => {})

  await userEvent.press(getButton(/Freeride kite/))

  expect(screen.getByText('With bar and bag.')).toBeOnTheScreen()
})

it('keeps showing ads with their age when a refresh fails', async () => {
  const server = await renderMarket([createAd()])
  server.routes['GET /ads'] = createErrorResponse(503, 'service_unavailable')

  await setOnline(false)
  await advanceTime(60_000)
  await setOnline(true)

  expect(await screen.findByText(/^Couldn't refresh. Showing what was saved/)).toBeOnTheScreen()
  expect(getButton(/Freeride kite/)).toBeOnTheScreen()
})

it('gives the age of the ads while offline', async () => {
  await renderMarket([createAd()])

  await setOnline(false)

  expect(screen.getByText(/^You're offline. Showing what was saved/)).toBeOnTheScreen()
})

it('clears the search after a visit to the crew board', async () => {
  await renderMarket([])
  await userEvent.type(screen.getByLabelText('Search gear'), 'boom')
  await advanceTime(400)

  await userEvent.press(screen.getByRole('tab', { name: 'Crew' }))
  await userEvent.press(screen.getByRole('tab', { name: 'Market' }))

  expect(screen.getByText('No ads yet — post the first one')).toBeOnTheScreen()
})

it('asks a visitor to sign in before posting', async () => {
  await renderMarket([createAd()])

  await userEvent.press(getButton('Post an ad'))

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen()
})

it('disables posting with a message while offline', async () => {
  await renderMarket([createAd()], { user: TEST_MEMBER })

  await setOnline(false)

  expect(getButton('Post an ad')).toBeDisabled()
  expect(screen.getByText(/Posting is back as soon as you reconnect/)).toBeOnTheScreen()
})
