import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { api, selectIsMember, usePagedQuery } from '../../store'
import { Screen, SignedOutState } from '../../ui'
import { UnfinishedListingRow } from '../listings'
import { getAdDraftKey } from './adDraft'
import { AdList } from './components/AdList'
import { MyAdRow } from './components/MyAdRow'

export function MyAdsScreen() {
  const { t } = useTranslation()
  const isMember = useSelector(selectIsMember)
  const query = usePagedQuery(api.endpoints.listMyAdPages, undefined, { skip: !isMember })

  return (
    <Screen title={t('market.myAds.title')} query={query}>
      {isMember ? (
        <>
          <UnfinishedListingRow
            draftKey={getAdDraftKey()}
            defaultTitle={t('market.editor.newTitle')}
            editorRouteName="AdEditor"
          />
          <AdList
            query={query}
            ItemComponent={MyAdRow}
            empty={{ title: t('market.myAds.empty'), message: t('market.myAds.emptyMessage') }}
          />
        </>
      ) : (
        <SignedOutState
          icon="tag-outline"
          title={t('market.signedOut')}
          message={t('market.myAds.signedOutMessage')}
        />
      )}
    </Screen>
  )
}
