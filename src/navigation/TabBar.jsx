import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useUnreadCount } from '../screens/messages'
import { useTheme } from '../styles'
import { CountBadge, Icon, Text, Touchable } from '../ui'

const NARROW_SCREEN_WIDTH = 380
const ICON_BY_TAB = {
  News: 'newspaper-variant-outline',
  Wind: 'weather-windy',
  Sea: 'waves',
  Schedule: 'calendar-month-outline',
  Community: 'account-group-outline',
  MySpace: 'account-circle-outline'
}

export function TabBar({ state, navigation }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const insets = useSafeAreaInsets()
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH
  const unreadCount = useUnreadCount()

  function handlePress(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
    navigation.navigate(route.name)
  }

  return (
    <View
      role="tablist"
      style={[tw`flex-row border-t border-divider bg-surface`, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index
        const color = isSelected ? 'primary' : 'textMuted'
        const name = t(`tabs.${route.name}`)
        const badgeCount = route.name === 'Community' ? unreadCount : 0
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={badgeCount ? t('tabs.unread', { name, count: badgeCount }) : name}
            aria-selected={isSelected}
            onPress={() => handlePress(route)}
            style={tw`flex-1 items-center gap-0.5 py-2`}
          >
            <View
              style={tw.style(
                'h-8 w-13 items-center justify-center rounded-full',
                isSelected && 'bg-primary-container'
              )}
            >
              <Icon name={ICON_BY_TAB[route.name]} color={color} />
              <CountBadge count={badgeCount} style={tw`absolute -top-1 right-0`} />
            </View>
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={tw.style(
                'text-[11px]',
                isNarrow && (isSelected ? 'font-numeric-bold' : 'font-numeric'),
                !isNarrow && isSelected && 'font-body-bold'
              )}
            >
              {name}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}
