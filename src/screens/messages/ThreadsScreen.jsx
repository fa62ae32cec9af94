import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { api, selectUserId, usePagedQuery } from '../../store'
import { EmptyState, QueryList, Screen } from '../../ui'
import { SignedOutMessages } from './components/SignedOutMessages'
import { ThreadRow } from './components/ThreadRow'

const renderThread = ({ item }) => <ThreadRow thread={item} />

export function ThreadsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const userId = useSelector(selectUserId)
  const query = usePagedQuery(api.endpoints.listThreadPages, undefined, { skip: !userId })
  if (!userId) return <SignedOutMessages />

  return (
    <Screen title={t('messages.title')} query={query}>
      <QueryList
        query={query}
        renderItem={renderThread}
        empty={
          <EmptyState
            icon="message-text-outline"
            title={t('messages.emptyTitle')}
            message={t('messages.emptyMessage')}
            action={{
              label: t('messages.browseCommunity'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Community' })
            }}
          />
        }
      />
    </Screen>
  )
}
