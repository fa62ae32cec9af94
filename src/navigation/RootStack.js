import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { accountRoutes } from '../screens/account'
import { alertsRoutes } from '../screens/alerts'
import { conditionsRoutes } from '../screens/conditions'
import { crewRoutes } from '../screens/crew'
import { marketRoutes } from '../screens/market'
import { messagesRoutes } from '../screens/messages'
import { moderationRoutes } from '../screens/moderation'
import { newsRoutes } from '../screens/news'
import { scheduleRoutes } from '../screens/schedule'
import { seaRoutes } from '../screens/sea'
import { windRoutes } from '../screens/wind'
import { Tabs } from './Tabs'

/** Each feature's routes give the screen, its options and its refolo:// path. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false, orientation: 'portrait' },
  screens: {
    Tabs,
    ...accountRoutes,
    ...alertsRoutes,
    ...conditionsRoutes,
    ...crewRoutes,
    ...marketRoutes,
    ...messagesRoutes,
    ...moderationRoutes,
    ...newsRoutes,
    ...scheduleRoutes,
    ...seaRoutes,
    ...windRoutes
  }
})
