import { fireEvent, screen, userEvent } from '@testing-library/react-native'
import { Keyboard } from 'react-native'

import { fakeServices } from '../../../dev/fakes'
import {
  advanceTime,
  createErrorResponse,
  renderApp,
  setOnline,
  TEST_MEMBER
} from '../../../dev/testing'

const NEW_USER = { ...TEST_MEMBER, displayName: null, isProfileComplete: false }
const SIGN_IN_ROUTES = {
  'POST /auth/code': { expiresInSeconds: 600 },
  'POST /auth/verify': { token: 'new-token', user: TEST_MEMBER },
  'GET /me': TEST_MEMBER
}

const getButton = (name) => screen.getByRole('button', { name })
const getRequests = (server, route) => server.requests.filter((request) => request.route === route)
const renderSignIn = (routes) =>
  renderApp({ path: 'sign-in', routes: { ...SIGN_IN_ROUTES, ...routes } })

function failRequest() {
  throw new TypeError('Network request failed')
}

async function submitEmail(email = TEST_MEMBER.email) {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email)
  await userEvent.press(getButton('Send code'))
}

async function enterCode(text = '123456') {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), text)
  await advanceTime(100)
}

describe('address step', () => {
  it('requests a code for the trimmed address in the current language', async () => {
    const server = await renderSignIn()

    await submitEmail(' giulia@example.org ')

    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen()
    expect(getRequests(server, 'POST /auth/code')[0].body).toEqual({
      email: 'giulia@example.org',
      language: 'en'
    })
  })

  it('rejects a malformed address without a request', async () => {
    const server = await renderSignIn()

    await submitEmail('giulia@example')

    expect(await screen.findByText(/^Enter an address like/)).toBeOnTheScreen()
    expect(getRequests(server, 'POST /auth/code')).toEqual([])
  })

  it('keeps the address and offers a retry when the server is unreachable', async () => {
    await renderSignIn({ 'POST /auth/code': failRequest })

    await submitEmail()

    expect(await screen.findByText(/^Refolo can't be reached/)).toBeOnTheScreen()
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(TEST_MEMBER.email)
    expect(getButton('Try again')).toBeEnabled()
  })

  it('disables sending while offline', async () => {
    await renderSignIn()

    await setOnline(false)

    expect(getButton('Send code')).toBeDisabled()
  })
})

describe('code step', () => {
  it('submits a pasted code without its spaces', async () => {
    const server = await renderSignIn()
    await submitEmail()

    await enterCode('123 456')

    expect(getRequests(server, 'POST /auth/verify')[0].body.code).toBe('123456')
  })

  it('stores the token in the keychain', async () => {
    await renderSignIn()
    await submitEmail()

    await enterCode()

    expect(await fakeServices.keychain.readToken()).toBe('new-token')
  })

  it('clears a wrong code and shows the attempts left', async () => {
    await renderSignIn({
      'POST /auth/verify': createErrorResponse(422, 'invalid_code', { attemptsLeft: 4 })
    })
    await submitEmail()

    await enterCode()

    expect(screen.getByText(/Attempts left: 4/)).toBeOnTheScreen()
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('')
  })

  it('keeps the code after a network failure', async () => {
    await renderSignIn({ 'POST /auth/verify': failRequest })
    await submitEmail()

    await enterCode()

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456')
    expect(getButton('Continue')).toBeEnabled()
  })

  it('disables resending during the countdown', async () => {
    await renderSignIn()
    await submitEmail()

    await advanceTime(10_500)

    expect(getButton('Send a new code in 20 s')).toBeDisabled()
  })

  it('resends after the countdown and restarts it', async () => {
    const server = await renderSignIn()
    await submitEmail()
    await screen.findByText('Check your inbox')
    await advanceTime(31_000)

    await userEvent.press(getButton('Send a new code'))

    expect(await screen.findByText('Send a new code in 30 s')).toBeOnTheScreen()
    expect(getRequests(server, 'POST /auth/code')).toHaveLength(2)
  })

  it('returns to the typed address for a correction', async () => {
    await renderSignIn()
    await submitEmail()

    await userEvent.press(await screen.findByText('Use a different address'))

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(TEST_MEMBER.email)
  })
})

describe('profile step', () => {
  it('requires the terms to be accepted', async () => {
    const server = await renderApp({ path: 'sign-in', user: NEW_USER })
    fireEvent.changeText(screen.getByLabelText('Display name'), 'Giulia R.')

    await userEvent.press(getButton('Join Refolo'))

    expect(await screen.findByText('Accept the terms to continue.')).toBeOnTheScreen()
    expect(getRequests(server, 'PATCH /me')).toEqual([])
  })

  it('closes the keyboard when only the terms are missing', async () => {
    await renderApp({ path: 'sign-in', user: NEW_USER })
    fireEvent.changeText(screen.getByLabelText('Display name'), 'Giulia R.')
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')

    await userEvent.press(getButton('Join Refolo'))

    expect(dismissKeyboard).toHaveBeenCalledTimes(1)
  })

  it('saves the name and the acceptance', async () => {
    const routes = { 'PATCH /me': TEST_MEMBER }
    const server = await renderApp({ path: 'sign-in', user: NEW_USER, routes })
    fireEvent.changeText(screen.getByLabelText('Display name'), 'Giulia R.')
    await userEvent.press(screen.getByRole('checkbox'))

    await userEvent.press(getButton('Join Refolo'))
    await advanceTime(100)

    expect(getRequests(server, 'PATCH /me')[0].body).toEqual({
      displayName: 'Giulia R.',
      acceptTerms: true
    })
  })
})

describe('pending action', () => {
  async function submitReportAsVisitor() {
    const routes = { ...SIGN_IN_ROUTES, 'POST /reports': {} }
    const server = await renderApp({ path: 'report/ad/ad1', routes })
    await userEvent.press(screen.getByRole('radio', { name: /Spam/ }))
    await userEvent.press(getButton('Send report'))
    return server
  }

  it('runs once after sign-in', async () => {
    const server = await submitReportAsVisitor()

    await submitEmail()
    await enterCode()
    await advanceTime(100)

    expect(getRequests(server, 'POST /reports')).toHaveLength(1)
    expect(screen.queryByText('Check your inbox')).not.toBeOnTheScreen()
  })

  it('does not run when sign-in is closed', async () => {
    const server = await submitReportAsVisitor()

    await userEvent.press(getButton('Close'))

    expect(getButton('Send report')).toBeOnTheScreen()
    expect(getRequests(server, 'POST /reports')).toEqual([])
  })
})

describe('after a 401', () => {
  const OTHER_MEMBER = { ...TEST_MEMBER, id: 'member2', email: 'marco@example.org' }
  const NOTE = 'Asks for a deposit'

  async function expireSessionInForm() {
    const routes = { ...SIGN_IN_ROUTES, 'POST /reports': createErrorResponse(401, 'unauthorized') }
    const server = await renderApp({ path: 'report/ad/ad1', user: TEST_MEMBER, routes })
    await userEvent.press(screen.getByRole('radio', { name: /Fraud/ }))
    fireEvent.changeText(screen.getByLabelText('Details (optional)'), NOTE)
    await userEvent.press(getButton('Send report'))
    await advanceTime(100)
    return server
  }

  async function signInAs(server, user) {
    server.routes['POST /auth/verify'] = { token: 'new-token', user }
    server.routes['GET /me'] = user
    await submitEmail(user.email)
    await enterCode()
    await advanceTime(100)
  }

  it('reopens and says why', async () => {
    await expireSessionInForm()

    expect(screen.getByText(/^Your session has ended/)).toBeOnTheScreen()
  })

  it('clears the token', async () => {
    await expireSessionInForm()

    expect(await fakeServices.keychain.readToken()).toBeNull()
  })

  it('returns the same member to their form', async () => {
    const server = await expireSessionInForm()

    await signInAs(server, TEST_MEMBER)

    expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue(NOTE)
  })

  it("closes the first member's form when another member signs in", async () => {
    const server = await expireSessionInForm()

    await signInAs(server, OTHER_MEMBER)

    expect(screen.queryByDisplayValue(NOTE, { includeHiddenElements: true })).toBeNull()
  })

  it("closes the first member's conversation when another member signs in", async () => {
    const unauthorized = createErrorResponse(401, 'unauthorized')
    const routes = { ...SIGN_IN_ROUTES, 'GET /me': unauthorized }
    const server = await renderApp({ path: 'threads/thread1', user: TEST_MEMBER, routes })

    await signInAs(server, OTHER_MEMBER)

    expect(screen.getByRole('tab', { name: 'News' })).toBeOnTheScreen()
  })
})
