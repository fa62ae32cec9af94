import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { api, selectIsMember, usePagedQuery } from '../../store'
import { useTheme } from '../../styles'
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  OfflineHint,
  QueryList,
  Screen,
  SignedOutState
} from '../../ui'
import { MyAdRow } from './components/MyAdRow'
import { PostAdButton } from './components/PostAdButton'
import { UnfinishedAdRow } from './components/UnfinishedAdRow'
import { useOpenAd } from './useOpenAd'

const LIST_STYLE = { paddingBottom: FLOATING_BUTTON_CLEARANCE }

export function MyAdsScreen() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const isMember = useSelector(selectIsMember)
  const query = usePagedQuery(api.endpoints.listMyAdPages, undefined, { skip: !isMember })
  const openAd = useOpenAd(query)

  if (!isMember) {
    return (
      <Screen title={t('market.myAds.title')}>
        <SignedOutState
          icon="tag-outline"
          title={t('market.signedOut')}
          message={t('market.myAds.signedOutMessage')}
        />
      </Screen>
    )
  }
  return (
    <Screen title={t('market.myAds.title')} query={query}>
      <OfflineHint style={tw`px-4 py-2`} />
      <UnfinishedAdRow />
      <QueryList
        query={query}
        empty={
          <EmptyState
            icon="tag-outline"
            title={t('market.myAds.empty')}
            message={t('market.myAds.emptyMessage')}
          />
        }
        contentContainerStyle={LIST_STYLE}
        renderItem={({ item }) => <MyAdRow ad={item} onPress={() => openAd(item)} />}
      />
      <PostAdButton />
    </Screen>
  )
}
