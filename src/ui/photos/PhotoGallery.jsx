import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, View } from 'react-native'

import { useTheme } from '../../styles'
import { Picture } from '../Picture'
import { Tag } from '../Tag'
import { Touchable } from '../Touchable'
import { PhotoPager } from './PhotoPager'
import { PhotoViewer } from './PhotoViewer'

/** Swipeable photos that open in the viewer. Each thumbnail shows until its photo has loaded. */
export function PhotoGallery({ urls, thumbnailUrls, style }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const [visibleIndex, setVisibleIndex] = useState(0)
  const [viewerIndex, setViewerIndex] = useState(null)

  const renderPage = (url, index) => (
    <Touchable
      aria-label={t('photos.enlarge', { number: index + 1, total: urls.length })}
      onPress={() => setViewerIndex(index)}
      style={tw`flex-1`}
    >
      <Picture url={thumbnailUrls[index]} style={tw`flex-1`}>
        <Image source={{ uri: url }} style={tw`absolute inset-0`} />
      </Picture>
    </Touchable>
  )

  return (
    <View style={[tw`bg-surface-variant`, style]}>
      <PhotoPager urls={urls} onIndexChange={setVisibleIndex} renderPage={renderPage} />
      {urls.length > 1 && (
        <Tag
          tone="strong"
          icon="image-multiple-outline"
          label={`${visibleIndex + 1} / ${urls.length}`}
          style={tw`absolute bottom-3 right-3`}
        />
      )}
      {viewerIndex !== null && (
        <PhotoViewer urls={urls} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  )
}
