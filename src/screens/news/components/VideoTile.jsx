import { useNavigation } from '@react-navigation/native'

import { useTheme } from '../../../styles'
import { Text, Touchable } from '../../../ui'
import { PublicationAge } from './PublicationAge'
import { VideoThumbnail } from './VideoThumbnail'

export function VideoTile({ video, isFeatured }) {
  const { tw } = useTheme()
  const navigation = useNavigation()
  return (
    <Touchable
      onPress={() => navigation.navigate('Player', { videoId: video.id })}
      style={tw`gap-0.5 p-2`}
    >
      <VideoThumbnail
        video={video}
        hasPlayButton={isFeatured}
        style={tw.style('mb-1.5 aspect-video', isFeatured ? 'rounded-card' : 'rounded-thumbnail')}
      />
      <Text variant={isFeatured ? 'headline' : 'subtitle'} numberOfLines={3}>
        {video.title}
      </Text>
      <PublicationAge publishedAt={video.publishedAt} />
    </Touchable>
  )
}
