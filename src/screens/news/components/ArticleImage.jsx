import { useEffect, useState } from 'react'
import { Image, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectRegion } from '../../../store'
import { useTheme } from '../../../styles'
import { Picture, Text } from '../../../ui'
import { toAbsoluteUrl } from '../links'

const RESERVED_ASPECT_RATIO = 8 / 5

/** Reserves a landscape frame, and takes the image's own proportions once they are known. */
export function ArticleImage({ url, label, caption }) {
  const { tw } = useTheme()
  const absoluteUrl = toAbsoluteUrl(url, useSelector(selectRegion).publicUrl)
  const [aspectRatio, setAspectRatio] = useState(RESERVED_ASPECT_RATIO)

  useEffect(() => {
    Image.getSize(
      absoluteUrl,
      (width, height) => setAspectRatio(width / height),
      () => setAspectRatio(RESERVED_ASPECT_RATIO)
    )
  }, [absoluteUrl])

  return (
    <View style={tw`my-1 w-full gap-2`}>
      <Picture url={absoluteUrl} label={label} style={[tw`rounded-thumbnail`, { aspectRatio }]} />
      {Boolean(caption) && (
        <Text variant="small" color="textMuted">
          {caption}
        </Text>
      )}
    </View>
  )
}
