import { act, fireEvent, screen, userEvent } from '@testing-library/react-native'

import { advanceTime, setOnline } from '../../../dev/testing'
import { createMessage, renderMessaging } from '../../../dev/testing/messaging'

const getInput = () => screen.getByLabelText('Message')
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }))
const getSentPayloads = (realtime) =>
  realtime.requests.filter(({ event }) => event === 'message:send').map(({ payload }) => payload)

async function sendText(text) {
  fireEvent.changeText(getInput(), text)
  await pressButton('Send')
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-10T12:00:00Z')))

describe('the composer', () => {
  it('shows a sent message once and clears the input', async () => {
    await renderMessaging()

    await sendText('  Hello  ')

    expect(await screen.findAllByLabelText('You: Hello, 10:00')).toHaveLength(1)
    expect(getInput()).toHaveDisplayValue('')
  })

  it('is disabled while disconnected, and keeps its text', async () => {
    const { realtime } = await renderMessaging()
    fireEvent.changeText(getInput(), 'Hello')

    await act(async () => realtime.disconnect())

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
    expect(getInput()).toHaveProp('readOnly', true)
    expect(getInput()).toHaveDisplayValue('Hello')
  })

  it('explains why it is disabled offline', async () => {
    await renderMessaging()

    await setOnline(false)

    expect(screen.getByText(/write again as soon as/)).toBeOnTheScreen()
  })

  it('is replaced by a notice for a blocked pair', async () => {
    await renderMessaging({ thread: { canSend: false } })

    expect(screen.getByText(/can't send messages to this member/)).toBeOnTheScreen()
    expect(screen.queryByLabelText('Message')).toBeNull()
  })

  it.each([
    [1000, false],
    [1001, true]
  ])('with %i emoji has a disabled state of %s', async (emojiCount, disabled) => {
    await renderMessaging()

    fireEvent.changeText(getInput(), '🌊'.repeat(emojiCount))

    expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen()
  })

  it('re-renders nothing outside itself on a keystroke', async () => {
    await renderMessaging({ messages: [createMessage(1), createMessage(2)] })
    // A component that renders gives its children new props objects.
    const listAllNodes = () => screen.UNSAFE_root.findAll(() => true)
    const previousProps = new Set(listAllNodes().map((node) => node.props))

    fireEvent.changeText(getInput(), 'H')

    const renderedNodes = listAllNodes().filter((node) => !previousProps.has(node.props))
    const [inputRoot] = screen.UNSAFE_getAllByProps({ testID: 'composer-input' })
    const inputNodes = new Set(inputRoot.findAll(() => true))
    expect(getInput()).toHaveDisplayValue('H')
    expect(renderedNodes.filter((node) => !inputNodes.has(node))).toHaveLength(0)
  })
})

describe('an unacknowledged message', () => {
  it('is resent with its idempotency key after reconnecting', async () => {
    const { realtime } = await renderMessaging()
    const storeMessage = realtime.responders['message:send']
    realtime.responders['message:send'] = () => {
      realtime.disconnect()
      throw new Error('socket has been disconnected')
    }
    await sendText('Hello')
    await screen.findByLabelText('You: Hello, Sending…')
    realtime.responders['message:send'] = storeMessage

    await act(async () => realtime.connect())

    expect(await screen.findByLabelText('You: Hello, 10:00')).toBeOnTheScreen()
    const [firstPayload, secondPayload] = getSentPayloads(realtime)
    expect(secondPayload).toEqual(firstPayload)
  })

  it('is sent after a restart', async () => {
    const { realtime } = await renderMessaging()
    realtime.responders['message:send'] = () => new Promise(() => {})
    await sendText('Hello')
    await advanceTime(1000)
    screen.unmount()

    await renderMessaging()

    expect(await screen.findByLabelText('You: Hello, 10:00')).toBeOnTheScreen()
  })

  it('can be retried after a timeout', async () => {
    const { realtime } = await renderMessaging()
    const storeMessage = realtime.responders['message:send']
    realtime.responders['message:send'] = () => Promise.reject(new Error('operation has timed out'))
    await sendText('Hello')
    realtime.responders['message:send'] = storeMessage

    await pressButton(/Not sent/)
    await userEvent.press(screen.getByRole('menuitem', { name: /Try again/ }))

    expect(await screen.findByLabelText('You: Hello, 10:00')).toBeOnTheScreen()
    expect(screen.queryByText(/Not sent/)).toBeNull()
  })

  it('shows the reason from message:error', async () => {
    const { realtime } = await renderMessaging()
    realtime.responders['message:send'] = ({ idempotencyKey }) => {
      const error = { code: 'rate_limited', idempotencyKey }
      realtime.options.handlers.onMessageError(error)
      return { error }
    }
    await sendText('Hello')

    await pressButton(/Not sent/)

    expect(screen.getByText(/a lot in a short time/)).toBeOnTheScreen()
  })
})
