import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { api, selectIsMember, usePagedQuery } from '../../store'
import { Screen, SignedOutState } from '../../ui'
import { UnfinishedListingRow } from '../listings'
import { CrewPostList } from './components/CrewPostList'
import { getCrewPostDraftKey } from './crewPostDraft'

export function MyCrewPostsScreen() {
  const { t } = useTranslation()
  const isMember = useSelector(selectIsMember)
  const query = usePagedQuery(api.endpoints.listMyCrewPostPages, undefined, { skip: !isMember })

  return (
    <Screen title={t('crew.mine.title')} query={query}>
      {isMember ? (
        <>
          <UnfinishedListingRow
            draftKey={getCrewPostDraftKey()}
            defaultTitle={t('crew.newPost')}
            editorRouteName="CrewPostEditor"
          />
          <CrewPostList isOwnList query={query} emptyTitle={t('crew.mine.emptyTitle')} />
        </>
      ) : (
        <SignedOutState
          icon="account-group-outline"
          title={t('crew.signedOut')}
          message={t('crew.mine.signedOutMessage')}
        />
      )}
    </Screen>
  )
}
