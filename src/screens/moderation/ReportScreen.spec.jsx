import { fireEvent, screen, userEvent } from '@testing-library/react-native'

import {
  advanceTime,
  createErrorResponse,
  renderApp,
  setOnline,
  TEST_MEMBER
} from '../../../dev/testing'

const renderReport = (response = {}) =>
  renderApp({ path: 'report/crew/post1', user: TEST_MEMBER, routes: { 'POST /reports': response } })
const getSendButton = () => screen.getByRole('button', { name: 'Send report' })

async function fillForm() {
  await userEvent.press(screen.getByRole('radio', { name: /Fraud/ }))
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'Asks for a deposit')
}

it('sends the target, the reason and the note', async () => {
  const server = await renderReport()
  await fillForm()

  await userEvent.press(getSendButton())

  expect(await screen.findByText(/^Thank you/)).toBeOnTheScreen()
  expect(server.requests.find(({ route }) => route === 'POST /reports').body).toEqual({
    targetType: 'crew',
    targetId: 'post1',
    reason: 'fraud',
    note: 'Asks for a deposit'
  })
})

it('requires a reason', async () => {
  await renderReport()

  await userEvent.press(getSendButton())

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen()
})

it('keeps the note when sending fails', async () => {
  await renderReport(createErrorResponse(503, 'service_unavailable'))
  await fillForm()

  await userEvent.press(getSendButton())

  expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Asks for a deposit')
})

it('asks before discarding a note', async () => {
  await renderReport()
  await fillForm()

  await userEvent.press(screen.getByRole('button', { name: 'Close' }))

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

it('disables sending while offline', async () => {
  await renderReport()

  await setOnline(false)

  expect(getSendButton()).toBeDisabled()
})

it('closes no other screen when the response arrives after the form was closed', async () => {
  await renderReport(() => new Promise((resolve) => setTimeout(resolve, 5000)))
  await userEvent.press(screen.getByRole('radio', { name: /Fraud/ }))
  await userEvent.press(getSendButton())
  await userEvent.press(screen.getByRole('button', { name: 'Close' }))
  await userEvent.press(screen.getByRole('tab', { name: 'My Space' }))
  await userEvent.press(screen.getByRole('button', { name: /Preferences/ }))

  await advanceTime(5000)

  expect(screen.getByText('Speed unit')).toBeOnTheScreen()
})
