import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useServices } from '../../services'
import { useTheme } from '../../styles'
import { EmptyState } from './EmptyState'

/** Reports a rendering error and offers to remount `children`. */
export function CrashBoundary({ children }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { crashReporter, splashScreen } = useServices()

  function handleError(error) {
    crashReporter.reportError(error)
    splashScreen.hideSplashScreen()
  }

  const renderFallback = ({ resetErrorBoundary }) => (
    <View style={tw`flex-1 bg-background`}>
      <EmptyState
        icon="lifebuoy"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{ label: t('common.retry'), onPress: () => resetErrorBoundary() }}
      />
    </View>
  )

  return (
    <ErrorBoundary onError={handleError} fallbackRender={renderFallback}>
      {children}
    </ErrorBoundary>
  )
}
