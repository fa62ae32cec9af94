import { screen, userEvent } from '@testing-library/react-native'

import { createErrorResponse, createPage, renderApp, TEST_MEMBER } from '../../../dev/testing'

const BLOCK = {
  blockedId: 'member2',
  blockedUser: { id: 'member2', displayName: 'Marco T.' },
  createdAt: '2026-06-01T10:00:00Z'
}

/** Opens the list against a server that stores blocks and unblocks. */
function renderBlocks(routeOverrides) {
  let blocks = [BLOCK]
  const storeBlocks = (newBlocks) => () => {
    blocks = newBlocks
  }
  const routes = {
    'GET /me/blocks': () => createPage(blocks),
    'POST /me/blocks': storeBlocks([BLOCK]),
    'DELETE /me/blocks/member2': storeBlocks([]),
    ...routeOverrides
  }
  return renderApp({ path: 'blocked-users', user: TEST_MEMBER, routes })
}

const pressUnblock = async () => userEvent.press(await screen.findByLabelText('Unblock Marco T.'))

it('shows the empty state after the last unblock', async () => {
  await renderBlocks()

  await pressUnblock()

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen()
})

it('restores the block on undo', async () => {
  await renderBlocks()
  await pressUnblock()
  await screen.findByText("You haven't blocked anyone")

  await userEvent.press(screen.getByText('Undo'))

  expect(await screen.findByText('Marco T.')).toBeOnTheScreen()
})

it('keeps the row and shows the error when unblocking fails', async () => {
  await renderBlocks({
    'DELETE /me/blocks/member2': createErrorResponse(503, 'service_unavailable')
  })

  await pressUnblock()

  expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen()
  expect(screen.getByText('Marco T.')).toBeOnTheScreen()
})

it('asks a visitor to sign in', async () => {
  await renderApp({ path: 'blocked-users' })

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
})
