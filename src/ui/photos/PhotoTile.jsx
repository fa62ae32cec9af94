import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../styles'
import { Icon } from '../Icon'
import { Picture } from '../Picture'
import { Tag } from '../Tag'
import { Touchable } from '../Touchable'
import { UploadOverlay } from './UploadOverlay'

export function PhotoTile({ photo, number, upload, isCover, onMakeCover, onRetry, onRemove }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  // Keeps showing the local file after its upload, instead of downloading the thumbnail.
  const [previewUrl] = useState(photo.uri ?? photo.thumbnailUrl)
  const isUploaded = upload.status === 'uploaded'

  return (
    <Picture
      url={previewUrl}
      label={t('photos.numbered', { number })}
      style={tw`aspect-square rounded-thumbnail`}
    >
      {!isUploaded && <UploadOverlay number={number} upload={upload} onRetry={onRetry} />}
      {isUploaded && onMakeCover && (
        <Touchable
          aria-label={t('photos.makeCover', { number })}
          onPress={onMakeCover}
          style={tw`absolute inset-0 items-start justify-end p-1.5`}
        >
          <View style={tw`rounded-full bg-surface p-1`}>
            <Icon name="star-outline" size={16} color="text" />
          </View>
        </Touchable>
      )}
      {isUploaded && isCover && (
        <Tag tone="strong" label={t('photos.cover')} style={tw`absolute bottom-1.5 left-1.5`} />
      )}
      <Touchable
        aria-label={t('photos.remove', { number })}
        onPress={onRemove}
        style={tw`absolute right-0 top-0 h-12 w-12 items-end p-1.5`}
      >
        <View style={tw`rounded-full bg-surface p-1`}>
          <Icon name="close" size={16} color="text" />
        </View>
      </Touchable>
    </Picture>
  )
}
