import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Picture, Text, Touchable } from '../../../ui'
import { useAdFormat } from '../useAdFormat'
import { AdOwnerBar } from './AdOwnerBar'
import { AdStateTag } from './AdStateTag'

export function MyAdRow({ ad, onPress }) {
  const { tw } = useTheme()
  const { describeAdState, formatAdPrice } = useAdFormat()
  return (
    <View style={tw`border-b border-divider bg-surface`}>
      <Touchable onPress={onPress} style={tw`flex-row gap-3 px-4 pt-4`}>
        <Picture
          url={ad.thumbnailUrls[0]}
          icon="tag-outline"
          style={tw`h-20 w-20 rounded-thumbnail`}
        />
        <View style={tw`flex-1 gap-0.5`}>
          <Text variant="subtitle" numberOfLines={2}>
            {ad.title}
          </Text>
          <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
            <Text variant="number">{formatAdPrice(ad)}</Text>
            <AdStateTag ad={ad} style={tw`py-0.5 self-center`} />
          </View>
          <Text variant="small" color="textMuted">
            {describeAdState(ad)}
          </Text>
        </View>
      </Touchable>
      <AdOwnerBar ad={ad} isCompact />
    </View>
  )
}
