import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MAX_ALERT_COUNT } from '../../../tools/alerts'
import { ListRow } from '../../../ui'
import { useAlertCount } from '../../alerts'
import { useMyCrewPostCount } from '../../crew'
import { useMyAdCount } from '../../market'
import { useUnreadCount } from '../../messages'
import { useFavouriteCount } from '../../news'
import { useSeasonCount } from '../../schedule'

/** The member's own lists. A row shows its count only when that is known and above zero. */
export function MemberRows() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const alertCount = useAlertCount()
  const seasonCount = useSeasonCount()
  const favouriteCount = useFavouriteCount()
  const unreadCount = useUnreadCount()
  const adCount = useMyAdCount()
  const crewPostCount = useMyCrewPostCount()

  const renderRow = (routeName, icon, count, countText = count) => (
    <ListRow
      icon={icon}
      title={t(`account.mySpace.rows.${routeName}`)}
      value={count > 0 ? countText : null}
      onPress={() => navigation.navigate(routeName)}
    />
  )
  const alertText = t('account.mySpace.alertCount', { alertCount, limit: MAX_ALERT_COUNT })
  const unreadText = t('account.mySpace.unreadCount', { count: unreadCount })

  return (
    <>
      <View>
        {renderRow('Alerts', 'bell-outline', alertCount, alertText)}
        {renderRow('MySeason', 'bookmark-outline', seasonCount)}
        {renderRow('Favourites', 'heart-outline', favouriteCount)}
      </View>
      <View>
        {renderRow('Threads', 'message-text-outline', unreadCount, unreadText)}
        {renderRow('MyAds', 'tag-outline', adCount)}
        {renderRow('MyCrewPosts', 'sail-boat', crewPostCount)}
      </View>
    </>
  )
}
