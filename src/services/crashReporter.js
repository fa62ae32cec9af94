import { captureException, init } from '@sentry/react-native'
import Config from 'react-native-config'

export function startReporting() {
  if (Config.SENTRY_DSN) init({ dsn: Config.SENTRY_DSN, sendDefaultPii: false })
}

export function reportError(error) {
  captureException(error)
}
