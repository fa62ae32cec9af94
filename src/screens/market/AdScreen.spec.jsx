import { fireEvent, screen, userEvent } from '@testing-library/react-native'

import { fakeServices } from '../../../dev/fakes'
import { renderApp, setOnline, TEST_MEMBER } from '../../../dev/testing'
import { createAd, createOwnAd } from '../../../dev/testing/ads'

const getButton = (name) => screen.getByRole('button', { name })
const findRequest = (server, expectedRoute) =>
  server.requests.findLast(({ route }) => route === expectedRoute)

const renderAd = (ad, routes) =>
  renderApp({ path: 'ads/kite', user: TEST_MEMBER, routes: { 'GET /ads/kite': ad, ...routes } })

it('opens a thread about the ad on Contact', async () => {
  const server = await renderAd(createAd())

  await userEvent.press(getButton('Contact'))

  expect(findRequest(server, 'POST /threads').body).toEqual({
    subjectType: 'ad',
    subjectId: 'kite'
  })
})

it('disables Contact while offline', async () => {
  await renderAd(createAd())

  await setOnline(false)

  expect(getButton('Contact')).toBeDisabled()
})

it('shows a sold ad with its badge and without Contact', async () => {
  await renderAd(createAd({ status: 'sold' }))

  expect(screen.getByText('Sold')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Contact' })).toBeNull()
})

it('offers the owner neither Contact nor Block seller', async () => {
  await renderAd(createOwnAd())

  expect(getButton('Mark as sold')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Contact|Block seller/ })).toBeNull()
})

it('shares the public page of the ad', async () => {
  await renderAd(createAd())

  await userEvent.press(getButton('Share'))

  expect(fakeServices.sharing.sharedItems.at(-1)).toEqual({
    title: 'Freeride kite',
    url: 'https://refolo.example/share/ads/kite'
  })
})

it('leaves the ad after blocking its seller', async () => {
  const server = await renderAd(createAd(), { 'POST /me/blocks': {} })

  await userEvent.press(getButton(/Block seller/))
  await userEvent.press(screen.getByTestId('confirm-button'))

  expect(findRequest(server, 'POST /me/blocks').body).toEqual({ blockedId: 'member2' })
  expect(screen.queryByText('With bar and bag.')).toBeNull()
})

it('opens a photo in the viewer', async () => {
  const urls = ['https://refolo.example/1.jpg', 'https://refolo.example/2.jpg']
  await renderAd(createAd({ photoUrls: urls, thumbnailUrls: urls }))
  const layout = { width: 390, height: 340 }
  fireEvent(screen.getByTestId('photo-pager'), 'layout', { nativeEvent: { layout } })

  await userEvent.press(getButton('Enlarge photo 1 of 2'))

  expect(getButton('Next photo')).toBeEnabled()
})

it('says that a missing ad is no longer available', async () => {
  await renderAd(undefined)

  expect(screen.getByText('No longer available')).toBeOnTheScreen()
})
