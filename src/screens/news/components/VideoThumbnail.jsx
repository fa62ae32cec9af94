import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { Icon, Picture, Text } from '../../../ui'
import { formatPlaybackTime } from '../formats'

export function VideoThumbnail({ video, hasPlayButton = false, style }) {
  const { tw } = useTheme()
  return (
    <Picture url={video.thumbUrl} icon="movie-outline" style={style}>
      {hasPlayButton && (
        <View style={tw`absolute h-16 w-16 items-center justify-center rounded-full bg-scrim`}>
          <Icon name="play" size={40} color="onHeader" />
        </View>
      )}
      <View
        style={tw`absolute bottom-1.5 right-1.5 flex-row items-center rounded-md bg-header py-0.5 pl-0.5 pr-1.5`}
      >
        <Icon name="play" size={16} color="onHeader" />
        <Text variant="caption" color="onHeader" maxFontSizeMultiplier={1.3}>
          {formatPlaybackTime(video.durationSec)}
        </Text>
      </View>
    </Picture>
  )
}
