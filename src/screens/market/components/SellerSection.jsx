import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Avatar, ListRow, Notice, SectionTitle, useFormat } from '../../../ui'
import { ModerationRows } from '../../listings'

export function SellerSection({ ad }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatTime } = useFormat()
  const { seller } = ad

  return (
    <View style={tw`pb-4`}>
      <SectionTitle>{t('market.seller')}</SectionTitle>
      <ListRow
        leading={<Avatar name={seller.displayName} />}
        title={seller.displayName}
        description={t('market.memberSince', { date: formatTime(seller.createdAt, 'MMMM yyyy') })}
      />
      <Notice
        tone="info"
        icon="shield-check-outline"
        message={t('market.safetyTip')}
        style={tw`m-4`}
      />
      <ModerationRows
        targetType="ad"
        targetId={ad.id}
        author={seller}
        labels={{
          reportListing: t('market.reportAd'),
          reportAuthor: t('market.reportSeller'),
          blockAuthor: t('market.blockSeller')
        }}
      />
    </View>
  )
}
