import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { AppNavigation } from './navigation/AppNavigation'
import { MessagingProvider } from './screens/messages'
import { ServicesContext } from './services'
import { StoreProvider } from './store/StoreProvider'
import { AppearanceProvider, CrashBoundary, FeedbackProvider, MemberGate } from './ui'

export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider>
              <AppearanceProvider>
                <CrashBoundary>
                  <FeedbackProvider>
                    <MemberGate>
                      <MessagingProvider>
                        <AppNavigation />
                      </MessagingProvider>
                    </MemberGate>
                  </FeedbackProvider>
                </CrashBoundary>
              </AppearanceProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
