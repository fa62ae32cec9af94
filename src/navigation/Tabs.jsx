import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'

import { MySpaceScreen } from '../screens/account'
import { CommunityScreen } from '../screens/community'
import { NewsScreen } from '../screens/news'
import { ScheduleScreen } from '../screens/schedule'
import { SeaScreen } from '../screens/sea'
import { WindScreen } from '../screens/wind'
import { TabBar } from './TabBar'

export const Tabs = createBottomTabNavigator({
  tabBar: (tabBarProps) => <TabBar {...tabBarProps} />,
  screenOptions: { headerShown: false },
  screens: {
    News: { screen: NewsScreen, linking: '' },
    Wind: { screen: WindScreen, linking: 'wind' },
    Sea: { screen: SeaScreen, linking: 'sea' },
    Schedule: { screen: ScheduleScreen, linking: 'schedule' },
    Community: { screen: CommunityScreen, linking: 'community' },
    MySpace: { screen: MySpaceScreen, linking: 'my-space' }
  }
})
