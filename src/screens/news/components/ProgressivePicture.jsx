import { Image } from 'react-native'

import { useTheme } from '../../../styles'
import { Picture } from '../../../ui'

/** Shows `previewUrl`, which a feed row has usually cached, until `url` loads or while offline. */
export function ProgressivePicture({ previewUrl, url, style }) {
  const { tw } = useTheme()
  return (
    <Picture url={previewUrl} style={style}>
      <Image key={url} source={{ uri: url }} style={tw`absolute inset-0`} />
    </Picture>
  )
}
