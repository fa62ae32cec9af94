import { screen, userEvent } from '@testing-library/react-native'

import { renderApp, TEST_MEMBER } from '../../../dev/testing'

it('shows a visitor the invitation and no personal lists', async () => {
  await renderApp({ path: 'my-space' })

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
  expect(screen.queryByText('My Ads')).not.toBeOnTheScreen()
})

it("shows a member's counts", async () => {
  const routes = { 'GET /me/ads/count': { count: 2 }, 'GET /me/unread-count': { count: 1 } }

  await renderApp({ path: 'my-space', user: TEST_MEMBER, routes })

  expect(screen.getByRole('button', { name: 'My Ads' })).toHaveTextContent(/My Ads2/)
  expect(screen.getByText('1 unread')).toBeOnTheScreen()
})

it('leads a user with an unfinished profile to the name and terms', async () => {
  const user = { ...TEST_MEMBER, displayName: null, isProfileComplete: false }
  await renderApp({ path: 'my-space', user })

  await userEvent.press(screen.getByRole('button', { name: 'Finish your profile' }))

  expect(await screen.findByRole('checkbox')).not.toBeChecked()
})
