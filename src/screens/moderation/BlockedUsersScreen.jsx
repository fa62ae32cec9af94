import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { api, selectIsMember, usePagedQuery } from '../../store'
import { useTheme } from '../../styles'
import { EmptyState, QueryList, Screen, SignedOutState, Text } from '../../ui'
import { BlockRow } from './components/BlockRow'

const ICON = 'account-cancel-outline'

export function BlockedUsersScreen() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const isMember = useSelector(selectIsMember)
  const query = usePagedQuery(api.endpoints.listBlockPages, undefined, { skip: !isMember })

  return (
    <Screen title={t('moderation.blocks.title')} query={query}>
      {isMember ? (
        <QueryList
          query={query}
          keyExtractor={(block) => block.blockedId}
          renderItem={({ item }) => <BlockRow key={item.blockedId} block={item} />}
          ListHeaderComponent={
            <Text variant="small" color="textMuted" style={tw`p-4`}>
              {t('moderation.blocks.introduction')}
            </Text>
          }
          empty={
            <EmptyState
              icon={ICON}
              title={t('moderation.blocks.emptyTitle')}
              message={t('moderation.blocks.emptyMessage')}
            />
          }
        />
      ) : (
        <SignedOutState
          icon={ICON}
          title={t('moderation.blocks.signedOutTitle')}
          message={t('moderation.blocks.signedOutMessage')}
        />
      )}
    </Screen>
  )
}
