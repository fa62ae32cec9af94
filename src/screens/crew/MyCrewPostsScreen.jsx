import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { api, selectUserId, usePagedQuery } from '../../store'
import { Screen, SignedOutState } from '../../ui'
import { CrewPostList } from './components/CrewPostList'

export function MyCrewPostsScreen() {
  const { t } = useTranslation()
  const userId = useSelector(selectUserId)
  const query = usePagedQuery(api.endpoints.myCrewPostPages, undefined, { skip: !userId })

  return (
    <Screen title={t('crew.mine.title')} query={query}>
      {userId ? (
        <CrewPostList
          isOwnList
          query={query}
          posts={query.data}
          emptyTitle={t('crew.mine.emptyTitle')}
          emptyMessage={t('crew.empty.message')}
        />
      ) : (
        <SignedOutState
          icon="account-group-outline"
          title={t('crew.mine.signedOutTitle')}
          message={t('crew.mine.signedOutMessage')}
        />
      )}
    </Screen>
  )
}
