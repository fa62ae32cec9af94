import { useNavigation } from '@react-navigation/native'

import { useTheme } from '../../../styles'
import { ContentRow } from './ContentRow'
import { VideoThumbnail } from './VideoThumbnail'

export function VideoRow({ video, trailing }) {
  const { tw } = useTheme()
  const navigation = useNavigation()
  return (
    <ContentRow
      item={video}
      thumbnail={<VideoThumbnail video={video} style={tw`aspect-5/4 rounded-thumbnail`} />}
      trailing={trailing}
      onPress={() => navigation.navigate('Player', { videoId: video.id })}
    />
  )
}
