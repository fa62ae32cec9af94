import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef
} from '@react-navigation/native'
import { useEffect, useMemo, useState } from 'react'
import { useSelector } from 'react-redux'

import { AccountSync } from '../screens/account'
import { PushListener } from '../screens/alerts'
import { SeaPrefetcher } from '../screens/sea'
import { useServices } from '../services'
import { selectSignInRequestCount } from '../store'
import { useTheme } from '../styles'
import { RootStack } from './RootStack'
import { useStorageFailureMessage } from './useStorageFailureMessage'

const Navigation = createStaticNavigation(RootStack)

// initialRouteName puts the tabs under a screen opened by a link, so that Back has a destination.
const LINKING = { enabled: true, prefixes: ['refolo://'], config: { initialRouteName: 'Tabs' } }

export function AppNavigation() {
  const { colors, isDark } = useTheme()
  const { splashScreen } = useServices()
  const navigationRef = useNavigationContainerRef()
  const [isReady, setIsReady] = useState(false)
  const signInRequestCount = useSelector(selectSignInRequestCount)
  useStorageFailureMessage()

  useEffect(() => {
    if (isReady && signInRequestCount > 0) navigationRef.navigate('SignIn')
  }, [isReady, signInRequestCount, navigationRef])

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background }
    }),
    [colors, isDark]
  )

  function handleReady() {
    setIsReady(true)
    splashScreen.hideSplashScreen()
  }

  return (
    <>
      <Navigation
        ref={navigationRef}
        theme={navigationTheme}
        linking={LINKING}
        onReady={handleReady}
      />
      <AccountSync />
      <SeaPrefetcher />
      {isReady && <PushListener navigationRef={navigationRef} />}
    </>
  )
}
