import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTheme } from '../../styles'
import { HeaderButton } from '../HeaderButton'
import { Text } from '../Text'

const BUTTON_WIDTH = 48
const LONG_TITLE_LENGTH = 16
const ICON_BY_LEADING_BUTTON = { back: 'arrow-left', close: 'close' }

export function Header({ title = '', leadingButton, leadingAction, actions }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const [actionsWidth, setActionsWidth] = useState(0)
  const isLongTitle = title.length > LONG_TITLE_LENGTH

  return (
    <View style={[tw`bg-header`, { paddingTop: insets.top }]}>
      <View style={tw`h-14 flex-row items-center px-1`}>
        {/* As wide as the actions, to centre the title; it yields that space to a long title. */}
        <View style={{ width: isLongTitle ? BUTTON_WIDTH : Math.max(BUTTON_WIDTH, actionsWidth) }}>
          {leadingAction}
          {leadingButton && (
            <HeaderButton
              icon={ICON_BY_LEADING_BUTTON[leadingButton]}
              label={t(`common.${leadingButton}`)}
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
        <Text
          variant={isLongTitle ? 'title' : 'headline'}
          color="onHeader"
          role={title ? 'heading' : undefined}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={tw`flex-1 text-center`}
        >
          {title}
        </Text>
        <View
          style={tw`min-w-12 flex-row justify-end`}
          onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
        >
          {actions}
        </View>
      </View>
    </View>
  )
}
