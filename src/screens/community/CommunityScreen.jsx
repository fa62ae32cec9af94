import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useTheme } from '../../styles'
import { HeaderButton, Screen, SegmentedControl } from '../../ui'
import { CrewPane } from '../crew'
import { MarketPane } from '../market'
import { useUnreadCount } from '../messages'

/** The route parameter `section` selects 'market', the default, or 'crew'. */
export function CommunityScreen({ route }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const navigation = useNavigation()
  const unreadCount = useUnreadCount()
  const isCrew = route.params?.section === 'crew'
  const messagesLabel = t('community.messages')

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
    <Screen title={t('tabs.Community')} actions={messagesButton}>
      <SegmentedControl
        options={[
          { value: 'market', label: t('community.market') },
          { value: 'crew', label: t('community.crew') }
        ]}
        value={isCrew ? 'crew' : 'market'}
        onChange={(section) => navigation.setParams({ section })}
        style={tw`mx-4 mb-1 mt-3`}
      />
      {isCrew ? <CrewPane /> : <MarketPane />}
    </Screen>
  )
}
