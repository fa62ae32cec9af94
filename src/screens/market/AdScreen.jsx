import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useSelector } from 'react-redux'

import { api, selectUserId, useCachedQuery } from '../../store'
import { HeaderButton, QueryView, Screen, useRefreshControl, useShareLink } from '../../ui'
import { ContactButton } from '../messages'
import { AdDetails } from './components/AdDetails'
import { AdOwnerBar } from './components/AdOwnerBar'
import { AdSkeleton } from './components/AdSkeleton'
import { SellerSection } from './components/SellerSection'

export function AdScreen({ route }) {
  const { t } = useTranslation()
  const shareLink = useShareLink()
  const userId = useSelector(selectUserId)
  const query = useCachedQuery(api.endpoints.getAd, { adId: route.params.adId })
  const refreshControl = useRefreshControl(query)
  const ad = query.data
  const isOwner = ad?.userId === userId
  const isActive = ad?.status === 'active'

  const shareButton = isActive && (
    <HeaderButton
      icon="share-variant-outline"
      label={t('common.share')}
      onPress={() => shareLink({ title: ad.title, path: `/share/ads/${ad.id}` })}
    />
  )
  const contactButton = isActive && <ContactButton subjectType="ad" subjectId={ad.id} />
  const footer = isOwner ? <AdOwnerBar ad={ad} /> : contactButton

  return (
    <Screen title={t('community.market')} query={query} actions={shareButton} footer={footer}>
      <QueryView query={query} skeleton={<AdSkeleton />}>
        {() => (
          <ScrollView refreshControl={refreshControl}>
            <AdDetails ad={ad} isOwner={isOwner} />
            {!isOwner && <SellerSection ad={ad} />}
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  )
}
