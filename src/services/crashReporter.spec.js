import { captureException, init } from '@sentry/react-native'
import Config from 'react-native-config'

import { reportError, startReporting } from './crashReporter'

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn(), init: jest.fn() }))
jest.mock('react-native-config', () => ({}))

beforeEach(() => jest.clearAllMocks())

it('stays off without a DSN', () => {
  Config.SENTRY_DSN = ''

  startReporting()

  expect(init).not.toHaveBeenCalled()
})

it('starts without personal data', () => {
  Config.SENTRY_DSN = 'https://key@sentry.example/1'

  startReporting()

  expect(init).toHaveBeenCalledWith({ dsn: Config.SENTRY_DSN, sendDefaultPii: false })
})

it('passes an error to Sentry', () => {
  const error = new Error('Rendering failed')

  reportError(error)

  expect(captureException).toHaveBeenCalledWith(error)
})
