import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTheme } from '../../styles'
import { ConnectionBanner } from './ConnectionBanner'
import { Header } from './Header'

/**
 * The frame of every screen: header, connection banner, content and a fixed `footer`.
 * `query` is the screen's main query, whose age the banner shows.
 * Outside the tabs, the content and the footer shrink to stay above the keyboard.
 */
export function Screen({
  title,
  leadingAction,
  actions,
  isModal = false,
  query,
  footer,
  children
}) {
  const { tw } = useTheme()
  const insets = useSafeAreaInsets()
  const isTab = useContext(BottomTabBarHeightContext) !== undefined
  const bottomInset = isTab ? 0 : insets.bottom
  const stackButton = isModal ? 'close' : 'back'

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isTab}
      keyboardVerticalOffset={-bottomInset}
      style={tw`flex-1 bg-background`}
    >
      <Header
        title={title}
        leadingAction={leadingAction}
        actions={actions}
        leadingButton={isTab ? null : stackButton}
      />
      <ConnectionBanner query={query} />
      <View style={tw`flex-1`}>{children}</View>
      {footer && (
        <View style={tw`gap-2 border-t border-divider bg-surface px-4 py-3`}>{footer}</View>
      )}
      <View style={[footer && tw`bg-surface`, { height: bottomInset }]} />
    </KeyboardAvoidingView>
  )
}
