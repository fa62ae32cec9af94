import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useTheme } from '../../styles'
import { HeaderButton, Screen, SegmentedControl } from '../../ui'
import { CrewPane, useCrewFeed } from '../crew'
import { MarketPane, useMarketFeed } from '../market'
import { useUnreadCount } from '../messages'

/** The route parameter `section` selects 'market', the default, or 'crew'. */
export function CommunityScreen({ route }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const unreadCount = useUnreadCount()
  const isCrew = route.params?.section === 'crew'
  const marketFeed = useMarketFeed({ skip: isCrew })
  const crewFeed = useCrewFeed({ skip: !isCrew })
  const { query } = isCrew ? crewFeed : marketFeed
  const messagesLabel = t('messages.title')

  function handleSectionChange(section) {
    // The search field is unmounted with the market, and returns empty.
    if (section === 'crew') marketFeed.setSearchText('')
    navigation.setParams({ section })
  }

  const messagesButton = (
    <HeaderButton
      icon="message-text-outline"
      label={
        unreadCount ? t('tabs.unread', { name: messagesLabel, count: unreadCount }) : messagesLabel
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Threads')}
    />
  )

  return (
    <Screen title={t('tabs.Community')} query={query} actions={messagesButton}>
      <SegmentedControl
        options={[
          { value: 'market', label: t('community.market') },
          { value: 'crew', label: t('community.crew') }
        ]}
        value={isCrew ? 'crew' : 'market'}
        onChange={handleSectionChange}
        style={tw`mx-4 mb-1 mt-3`}
      />
      {isCrew ? <CrewPane feed={crewFeed} /> : <MarketPane feed={marketFeed} />}
    </Screen>
  )
}
