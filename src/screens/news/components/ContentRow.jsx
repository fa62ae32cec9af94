import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Text, Touchable } from '../../../ui'
import { PublicationAge } from './PublicationAge'

/** The row of an article or video. `trailing` is a button beside the pressable area. */
export function ContentRow({ item, overline, thumbnail, trailing, onPress }) {
  const { tw } = useTheme()
  return (
    <View style={tw`flex-row items-center border-b border-divider bg-surface`}>
      <Touchable
        onPress={onPress}
        style={tw.style('flex-1 flex-row items-center gap-3 py-3 pl-4', !trailing && 'pr-4')}
      >
        <View style={tw`flex-1 gap-0.5`}>
          {overline}
          <Text variant="subtitle" numberOfLines={4}>
            {item.title}
          </Text>
          <PublicationAge publishedAt={item.publishedAt} />
        </View>
        {thumbnail && <View style={tw`w-[29%]`}>{thumbnail}</View>}
      </Touchable>
      {trailing}
    </View>
  )
}
