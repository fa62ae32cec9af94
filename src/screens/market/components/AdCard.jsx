import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Card, Picture, Text } from '../../../ui'
import { useAdFormat } from '../useAdFormat'
import { AdStateTag } from './AdStateTag'

export function AdCard({ ad, onPress }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatAdPrice } = useAdFormat()
  return (
    <Card onPress={onPress} style={tw`mx-1.5 mb-3 grow p-0`}>
      <Picture url={ad.thumbnailUrls[0]} icon="tag-outline" style={tw`aspect-8/7`}>
        {ad.status === 'sold' && <AdStateTag ad={ad} style={tw`absolute left-2 top-2`} />}
      </Picture>
      <View style={tw`gap-0.5 px-3 pb-3 pt-2`}>
        <Text variant="number">{formatAdPrice(ad)}</Text>
        <Text variant="small" numberOfLines={2}>
          {ad.title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {`${t(`market.conditions.${ad.condition}`)} · ${ad.town}`}
        </Text>
      </View>
    </Card>
  )
}
