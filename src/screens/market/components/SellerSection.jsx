import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Avatar, ListRow, Notice, SectionTitle, useFormat } from '../../../ui'
import { useModerationActions } from '../../moderation'

export function SellerSection({ ad }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatTime } = useFormat()
  const navigation = useNavigation()
  const { blockUser, reportItem } = useModerationActions()
  const { seller } = ad

  async function handleBlock() {
    if (await blockUser(seller)) navigation.goBack()
  }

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
      <ListRow
        icon="flag-outline"
        title={t('market.reportAd')}
        onPress={() => reportItem({ targetType: 'ad', targetId: ad.id })}
      />
      <ListRow
        icon="account-alert-outline"
        title={t('market.reportSeller')}
        onPress={() => reportItem({ targetType: 'user', targetId: seller.id })}
      />
      <ListRow
        isDestructive
        icon="account-cancel-outline"
        title={t('market.blockSeller')}
        trailing={null}
        onPress={handleBlock}
      />
    </View>
  )
}
